import type { HelmetOptions } from 'helmet';

const SELF = "'self'";
/** The hash of the empty style element that react-native-web fills through the CSSOM. */
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

export function securityHeaders(publiclyTrusted: boolean): HelmetOptions {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        styleSrc: [SELF, EMPTY_STYLE],
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:'],
        manifestSrc: [SELF],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // With the opener policy, which is on by default, this lets text recognition use threads.
    crossOriginEmbedderPolicy: true,
    xFrameOptions: { action: 'deny' },
    // HSTS would take away the browser's way past its notice about a generated certificate.
    strictTransportSecurity: publiclyTrusted && { includeSubDomains: false },
  };
}
