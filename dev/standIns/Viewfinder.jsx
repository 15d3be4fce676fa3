import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SCENES } from './scenes/index.js';
import { renderDataUri } from './scenes/render.js';

/** Returns a Viewfinder component that displays the current scene of the `camera` stand-in. */
export function createViewfinderStandIn(camera) {
  return function Viewfinder({ ref, style, onError }) {
    const sceneId = useSyncExternalStore(camera.subscribe, camera.getScene);
    const isBroken = useSyncExternalStore(camera.subscribe, camera.isBroken);
    const uri = useMemo(
      () => renderDataUri(SCENES[sceneId], sceneId),
      [sceneId],
    );
    const reportError = useEffectEvent(error => onError(error));

    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }), []);

    useEffect(() => {
      if (isBroken) {
        reportError(new Error('The camera is broken'));
      }
    }, [isBroken]);

    return (
      <View style={style}>
        {!isBroken && (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        )}
      </View>
    );
  };
}
