import type { Login } from './http-authentication';
import type { HttpDependencies, HttpRequest } from './http-client';
import type { SoapOperation } from './soap';
import type { CameraUrls } from './url-credentials';
import * as z from 'zod/v3';
import { isCameraFailure } from './camera-error';
import { formatCameraUrl, parseCameraUrl, parseValidCameraUrl } from './camera-url';
import { sendAuthenticatedRequest, sendRequest } from './http-client';
import { createSecurityHeader, createSoapRequest, escapeXml, parseSoapResult } from './soap';

export type OnvifEndpoint = {
  host: string;
  port: number;
};

type OnvifCamera = CameraUrls & { modelName: string | null };

type OnvifSession = {
  dependencies: HttpDependencies;
  serviceUrl: string;
  login: Login;
  /** The camera's clock minus the phone's. */
  clockOffsetMs: number;
};

const SCHEMA_NAMESPACE = 'http://www.onvif.org/ver10/schema';
const STREAM_SETUP_XML = [
  `<StreamSetup><Stream xmlns="${SCHEMA_NAMESPACE}">RTP-Unicast</Stream>`,
  `<Transport xmlns="${SCHEMA_NAMESPACE}"><Protocol>RTSP</Protocol></Transport></StreamSetup>`,
].join('');

const clockFieldSchema = z.string().regex(/^\d{1,4}$/).transform(Number);
const clockSchema = z.object({
  SystemDateAndTime: z.object({
    UTCDateTime: z.object({
      Date: z.object({ Year: clockFieldSchema, Month: clockFieldSchema, Day: clockFieldSchema }),
      Time: z.object({ Hour: clockFieldSchema, Minute: clockFieldSchema, Second: clockFieldSchema }),
    }),
  }),
});
const urlSchema = z.string().refine(url => parseCameraUrl(url) !== null);
const httpUrlSchema = urlSchema.refine(url => /^http/i.test(url));
const capabilitiesSchema = z.object({ Capabilities: z.object({ Media: z.object({ XAddr: httpUrlSchema }) }) });
const profileSchema = z.object({ token: z.string() });
/** The XML parser returns an array only for a repeated element. */
const profilesSchema = z.object({ Profiles: z.union([profileSchema, z.tuple([profileSchema]).rest(z.unknown())]) });
const streamUriSchema = z.object({ MediaUri: z.object({ Uri: urlSchema }) });
const snapshotUriSchema = z.object({ MediaUri: z.object({ Uri: httpUrlSchema }) });
const deviceInformationSchema = z.object({ Manufacturer: z.string(), Model: z.string() });

function getDeviceServiceUrl({ host, port }: OnvifEndpoint): string {
  return `http://${host}:${port}/onvif/device_service`;
}

/** A camera can advertise an outdated or foreign host, which must not receive the login. */
function replaceHost(advertisedUrl: string, host: string): string {
  return formatCameraUrl({ ...parseValidCameraUrl(advertisedUrl), host, username: '', password: '' });
}

/** ONVIF requires no login for this request, so the scanner also uses it as its probe. */
export function createClockRequest(endpoint: OnvifEndpoint): HttpRequest {
  return createSoapRequest(getDeviceServiceUrl(endpoint), { service: 'device', name: 'GetSystemDateAndTime' });
}

async function fetchClockOffset(dependencies: HttpDependencies, endpoint: OnvifEndpoint): Promise<number> {
  const response = await sendRequest(dependencies, createClockRequest(endpoint));
  try {
    const { Date: date, Time: time } = parseSoapResult(response, 'GetSystemDateAndTime', clockSchema).SystemDateAndTime.UTCDateTime;
    return Date.UTC(date.Year, date.Month - 1, date.Day, time.Hour, time.Minute, time.Second) - Date.now();
  }
  catch (error) {
    // UTCDateTime is optional, and some cameras require a login even here.
    if (isCameraFailure(error, 'invalidResponse', 'login')) {
      return 0;
    }
    throw error;
  }
}

async function callOperation<T>(session: OnvifSession, operation: SoapOperation, schema: z.ZodType<T, z.ZodTypeDef, unknown>): Promise<T> {
  const { dependencies, serviceUrl, login, clockOffsetMs } = session;
  const headerXml = login.username === '' ? '' : await createSecurityHeader(dependencies.cryptography, login, Date.now() + clockOffsetMs);
  const response = await sendAuthenticatedRequest(dependencies, createSoapRequest(serviceUrl, operation, headerXml), login);
  return parseSoapResult(response, operation.name, schema);
}

/** Logs in to the camera at `endpoint`, and returns the URLs of its first media profile. */
export async function fetchOnvifCamera(dependencies: HttpDependencies, endpoint: OnvifEndpoint, login: Login): Promise<OnvifCamera> {
  const clockOffsetMs = await fetchClockOffset(dependencies, endpoint);
  const deviceSession = { dependencies, login, clockOffsetMs, serviceUrl: getDeviceServiceUrl(endpoint) };
  const { Capabilities } = await callOperation(
    deviceSession,
    { service: 'device', name: 'GetCapabilities', argumentsXml: '<Category>All</Category>' },
    capabilitiesSchema,
  );

  const mediaSession = { ...deviceSession, serviceUrl: replaceHost(Capabilities.Media.XAddr, endpoint.host) };
  const { Profiles } = await callOperation(mediaSession, { service: 'media', name: 'GetProfiles' }, profilesSchema);
  const firstProfile = Array.isArray(Profiles) ? Profiles[0] : Profiles;
  const profileXml = `<ProfileToken>${escapeXml(firstProfile.token)}</ProfileToken>`;
  const stream = await callOperation(mediaSession, { service: 'media', name: 'GetStreamUri', argumentsXml: STREAM_SETUP_XML + profileXml }, streamUriSchema);

  // The camera is usable without these two results.
  const [snapshot, information] = await Promise.all([
    callOperation(mediaSession, { service: 'media', name: 'GetSnapshotUri', argumentsXml: profileXml }, snapshotUriSchema).catch(() => null),
    callOperation(deviceSession, { service: 'device', name: 'GetDeviceInformation' }, deviceInformationSchema).catch(() => null),
  ]);

  return {
    streamUrl: replaceHost(stream.MediaUri.Uri, endpoint.host),
    snapshotUrl: snapshot && replaceHost(snapshot.MediaUri.Uri, endpoint.host),
    modelName: information && `${information.Manufacturer} ${information.Model}`.trim(),
  };
}
