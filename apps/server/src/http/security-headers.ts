import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const OWN_OR_LOCAL = ["'self'", 'data:', 'blob:'];

export async function sendSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  const secure = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  await app.register(helmet, {
    strictTransportSecurity: secure && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The charts draw with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for the web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: OWN_OR_LOCAL,
        mediaSrc: OWN_OR_LOCAL,
        fontSrc: OWN_OR_LOCAL,
        connectSrc: OWN_OR_LOCAL,
        frameSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
