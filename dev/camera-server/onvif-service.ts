import type { CameraRequest, CameraResponse, FakeCameraOptions } from './camera-types';
import type { Login } from '@/lib/camera/http-authentication';
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { XMLParser } from 'fast-xml-parser';
import { FAKE_CAMERA_PATHS } from './camera-addresses';
import { DIGEST_CHALLENGE, hasValidDigest } from './digest-verification';

type UsernameToken = Record<'Username' | 'Password' | 'Nonce' | 'Created', string>;

/** Nothing listens here. Real cameras advertise an outdated address too, which a client must replace. */
const ADVERTISED_HOST = '127.0.0.99';
const MAX_CLOCK_SKEW_MS = 10_000;
const NAMESPACES = [
  'xmlns:s="http://www.w3.org/2003/05/soap-envelope"',
  'xmlns:tds="http://www.onvif.org/ver10/device/wsdl"',
  'xmlns:trt="http://www.onvif.org/ver10/media/wsdl"',
  'xmlns:tt="http://www.onvif.org/ver10/schema"',
  'xmlns:ter="http://www.onvif.org/ver10/error"',
].join(' ');

const xmlParser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });

function createSoapResponse(status: number, bodyXml: string): CameraResponse {
  const body = `<?xml version="1.0" encoding="UTF-8"?><s:Envelope ${NAMESPACES}><s:Body>${bodyXml}</s:Body></s:Envelope>`;
  return { status, headers: { 'Content-Type': 'application/soap+xml; charset=utf-8' }, body };
}

function createFault(subcode: string): CameraResponse {
  return createSoapResponse(400, `<s:Fault>
    <s:Code><s:Value>s:Sender</s:Value><s:Subcode><s:Value>ter:${subcode}</s:Value></s:Subcode></s:Code>
    <s:Reason><s:Text xml:lang="en">${subcode}</s:Text></s:Reason>
  </s:Fault>`);
}

function renderResults(origin: string, clock: Date): Record<string, string> {
  return {
    GetSystemDateAndTime: `<tds:GetSystemDateAndTimeResponse><tds:SystemDateAndTime><tt:UTCDateTime>
      <tt:Time><tt:Hour>${clock.getUTCHours()}</tt:Hour><tt:Minute>${clock.getUTCMinutes()}</tt:Minute><tt:Second>${clock.getUTCSeconds()}</tt:Second></tt:Time>
      <tt:Date><tt:Year>${clock.getUTCFullYear()}</tt:Year><tt:Month>${clock.getUTCMonth() + 1}</tt:Month><tt:Day>${clock.getUTCDate()}</tt:Day></tt:Date>
    </tt:UTCDateTime></tds:SystemDateAndTime></tds:GetSystemDateAndTimeResponse>`,
    GetDeviceInformation: `<tds:GetDeviceInformationResponse>
      <tds:Manufacturer>Acme</tds:Manufacturer><tds:Model>Porch 200</tds:Model>
    </tds:GetDeviceInformationResponse>`,
    GetCapabilities: `<tds:GetCapabilitiesResponse><tds:Capabilities>
      <tt:Media><tt:XAddr>${origin}/onvif/media_service</tt:XAddr></tt:Media>
    </tds:Capabilities></tds:GetCapabilitiesResponse>`,
    GetProfiles: `<trt:GetProfilesResponse>
      <trt:Profiles token="main"><tt:Name>Main</tt:Name></trt:Profiles>
      <trt:Profiles token="sub"><tt:Name>Sub</tt:Name></trt:Profiles>
    </trt:GetProfilesResponse>`,
    GetStreamUri: `<trt:GetStreamUriResponse>
      <trt:MediaUri><tt:Uri>${origin}${FAKE_CAMERA_PATHS.video}</tt:Uri></trt:MediaUri>
    </trt:GetStreamUriResponse>`,
    GetSnapshotUri: `<trt:GetSnapshotUriResponse>
      <trt:MediaUri><tt:Uri>${origin}${FAKE_CAMERA_PATHS.snapshot}?channel=1&amp;size=full</tt:Uri></trt:MediaUri>
    </trt:GetSnapshotUriResponse>`,
  };
}

function isValidToken(token: UsernameToken | undefined, login: Login, clock: Date): boolean {
  if (token?.Username !== login.username || Math.abs(Date.parse(token.Created) - clock.getTime()) > MAX_CLOCK_SKEW_MS) {
    return false;
  }
  return token.Password === createHash('sha1').update(Buffer.from(token.Nonce, 'base64')).update(token.Created + login.password).digest('base64');
}

export function handleOnvifRequest(request: CameraRequest, { login, clockOffsetMs, onvifAuthentication }: FakeCameraOptions): CameraResponse {
  const { Header, Body = {} } = xmlParser.parse(request.body).Envelope ?? {};
  const operationName = Object.keys(Body)[0] ?? '';
  const clock = new Date(Date.now() + clockOffsetMs);

  if (operationName !== 'GetSystemDateAndTime') {
    if (onvifAuthentication === 'digest' && !hasValidDigest(request, login)) {
      return DIGEST_CHALLENGE;
    }
    if (onvifAuthentication === 'usernameToken' && !isValidToken(Header?.Security?.UsernameToken, login, clock)) {
      return createFault('NotAuthorized');
    }
  }
  const resultXml = renderResults(`http://${ADVERTISED_HOST}:${request.url.port || 80}`, clock)[operationName];
  return resultXml === undefined ? createFault('ActionNotSupported') : createSoapResponse(200, resultXml);
}
