import type { CameraUrls } from '@/lib/camera/url-credentials';
import * as z from 'zod/v3';
import { CAMERA_BRANDS } from '@/lib/camera/brand-presets';
import { parseCameraUrl } from '@/lib/camera/camera-url';
import { NO_CREDENTIALS, separateCredentials } from '@/lib/camera/url-credentials';
import { toMessage } from './message-key';
import { textSchema } from './primitives';

export const MAX_CAMERA_NAME_LENGTH = 40;
const MAX_CREDENTIAL_LENGTH = 128;

/** The login is sent to both URLs, so they must name one host. */
function hasSingleHost({ streamUrl, snapshotUrl }: CameraUrls): boolean {
  const [streamHost, snapshotHost] = [streamUrl, snapshotUrl ?? ''].map(url => parseCameraUrl(url)?.host);
  return streamHost === undefined || snapshotHost === undefined || streamHost === snapshotHost;
}

const SINGLE_HOST_ISSUE = { path: ['snapshotUrl'], message: toMessage('camera.errors.snapshotHost') };

const nameSchema = textSchema.pipe(z.string()
  .min(1, toMessage('camera.errors.nameRequired'))
  .max(MAX_CAMERA_NAME_LENGTH, toMessage('camera.errors.nameTooLong')));

const streamUrlSchema = textSchema.refine(url => parseCameraUrl(url) !== null, toMessage('camera.errors.streamUrl'));

const snapshotUrlSchema = textSchema.refine(url => url === '' || parseCameraUrl(url)?.scheme.startsWith('http'), toMessage('camera.errors.snapshotUrl'));

/** Not normalized, because the camera compares the exact characters. */
const credentialSchema = z.string()
  .transform(text => text.replace(/[\p{Cc}\p{Cf}]/gu, '').trim())
  .pipe(z.string().max(MAX_CREDENTIAL_LENGTH, toMessage('camera.errors.credentialTooLong')));

export const cameraLoginSchema = z.object({ username: credentialSchema, password: credentialSchema, token: z.string().trim() });

export const brandPresetSchema = z.object({
  brand: z.enum(CAMERA_BRANDS),
  host: textSchema
    .transform(host => host.toLowerCase())
    .refine(host => parseCameraUrl(`rtsp://${host}`)?.host === host, toMessage('camera.errors.host')),
});

/** The camera form. Its output separates the fields for SQLite from the `credentials`. */
export const cameraSchema = z
  .object({
    name: nameSchema,
    streamUrl: streamUrlSchema,
    snapshotUrl: snapshotUrlSchema,
    username: credentialSchema,
    password: credentialSchema,
    isShared: z.boolean(),
  })
  .refine(hasSingleHost, SINGLE_HOST_ISSUE)
  .transform(({ name, username, password, isShared, ...urls }, context) => {
    const { details, credentials, hasConflict } = separateCredentials(urls, { username, password, token: '' });
    if (hasConflict) {
      context.addIssue({ code: 'custom', path: ['streamUrl'], message: toMessage('camera.errors.conflictingLogins') });
    }
    return { details: { name, ...details }, credentials, isShared };
  });

/** A camera in a setup file. Parsing discards any credentials that its URLs contain. */
export const exportedCameraSchema = z
  .object({ name: nameSchema, streamUrl: streamUrlSchema, snapshotUrl: snapshotUrlSchema.nullable(), requiresLogin: z.boolean() })
  .refine(hasSingleHost, SINGLE_HOST_ISSUE)
  .transform(({ name, requiresLogin, ...urls }) => {
    const { details } = separateCredentials(urls, NO_CREDENTIALS);
    return { name, ...details, requiresLogin: requiresLogin || details.requiresLogin };
  });

export type BrandPresetInput = z.input<typeof brandPresetSchema>;
export type CameraInput = z.input<typeof cameraSchema>;
