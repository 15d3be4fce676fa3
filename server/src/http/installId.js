import { ApiError } from './errors.js';
import { isUuid } from './uuid.js';

/** Makes every route in `scope` require X-Install-Id, as `request.installId`. */
export function requireInstallId(scope) {
  scope.decorateRequest('installId', '');
  // preParsing runs after the rate limiter, so refused requests count too.
  scope.addHook('preParsing', async request => {
    const installId = request.headers['x-install-id'];
    if (!isUuid(installId)) {
      throw new ApiError(
        400,
        'invalid_install_id',
        'The X-Install-Id header must be a UUID',
      );
    }
    request.installId = installId;
  });
}
