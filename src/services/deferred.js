/* global require */
import { createElement } from 'react';

// These libraries initialize native code on import. Loading each on first use
// keeps its cost and its failures out of a ring's cold start.

function deferService(createService) {
  let service;
  return new Proxy(
    {},
    {
      get(target, methodName) {
        service ??= createService();
        return service[methodName];
      },
    },
  );
}

function DeferredViewfinder(props) {
  return createElement(require('./camera.jsx').Viewfinder, props);
}

export function createDeferredServices({ connectivity }) {
  return {
    billing: deferService(() =>
      require('./billing.js').createBilling({ connectivity }),
    ),
    camera: deferService(() => require('./camera.jsx').createCamera()),
    motion: deferService(() => require('./motion.js').createMotion()),
    photos: deferService(() => require('./photos.js').createPhotos()),
    Viewfinder: DeferredViewfinder,
  };
}
