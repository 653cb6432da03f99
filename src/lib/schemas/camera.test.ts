import { buildPresetUrls, CAMERA_BRANDS } from '@/lib/camera/brand-presets';
import { brandPresetSchema, cameraSchema, exportedCameraSchema } from './camera';

const INPUT = { name: 'Porch', streamUrl: 'rtsp://cam.test/live', snapshotUrl: '', username: '', password: '', isShared: false };

it('gives pasted input the same result as clean input', () => {
  expect(cameraSchema.parse({ ...INPUT, streamUrl: '\uFEFF Rtsp://CAM.test/live\r\n', snapshotUrl: ' ', username: 'admin ', password: 's3cret\n' })).toEqual({
    details: { name: 'Porch', streamUrl: 'rtsp://cam.test/live', snapshotUrl: null, requiresLogin: true },
    credentials: { username: 'admin', password: 's3cret', token: '' },
    isShared: false,
  });
});

it.each([
  ['nameRequired', 'name', { name: ' ' }],
  ['nameTooLong', 'name', { name: 'a'.repeat(41) }],
  ['streamUrl', 'streamUrl', { streamUrl: 'cam.test/live' }],
  ['snapshotUrl', 'snapshotUrl', { snapshotUrl: 'rtsp://cam.test/image' }],
  ['snapshotHost', 'snapshotUrl', { snapshotUrl: 'http://other.test/image' }],
  ['credentialTooLong', 'password', { password: 'a'.repeat(129) }],
  ['conflictingLogins', 'streamUrl', { streamUrl: 'rtsp://admin:first@cam.test/live', password: 'second' }],
])('reports the error %s on the field %s', (errorName, field, overrides) => {
  expect(cameraSchema.safeParse({ ...INPUT, ...overrides }).error.issues).toMatchObject([{ path: [field], message: `camera.errors.${errorName}` }]);
});

it.each(CAMERA_BRANDS)('accepts the URLs of the %s preset', (brand) => {
  expect(cameraSchema.safeParse({ ...INPUT, ...buildPresetUrls(brand, 'cam.test') }).success).toBe(true);
});

it.each(['', 'http://cam.test', 'cam.test:554', 'admin@cam.test'])('rejects the preset host %j', (host) => {
  expect(brandPresetSchema.safeParse({ brand: 'Tapo', host }).success).toBe(false);
});

it('discards the credentials in an imported URL', () => {
  expect(exportedCameraSchema.parse({ name: 'Porch', streamUrl: 'rtsp://admin:s3cret@cam.test/live', snapshotUrl: null, requiresLogin: false }))
    .toEqual({ name: 'Porch', streamUrl: 'rtsp://cam.test/live', snapshotUrl: null, requiresLogin: true });
});
