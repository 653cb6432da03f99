import type { Login } from './http-authentication';
import type { HttpRequest, HttpResponse } from './http-client';
import type { Cryptography } from '@/types/capabilities';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod/v3';
import { concatenateBytes, encodeBase64, encodeUtf8 } from '@/lib/byte-encoding';
import { CameraError } from './camera-error';
import { assertSuccessStatus } from './http-client';

const MAX_RESPONSE_BYTE_COUNT = 512_000;
const NONCE_BYTE_COUNT = 16;
const WS_SECURITY_PREFIX = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss';
const AUTHENTICATION_FAULT_PATTERN = /not ?authori[sz]ed|unauthori[sz]ed|FailedAuthentication|InvalidSecurity/i;

const xmlParser = new XMLParser({ removeNSPrefix: true, ignoreAttributes: name => name !== 'token', attributeNamePrefix: '', parseTagValue: false });
const envelopeSchema = z.object({ Envelope: z.object({ Body: z.record(z.string(), z.unknown()) }) });

export type SoapOperation = {
  service: 'device' | 'media';
  name: string;
  argumentsXml?: string;
};

export function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Returns a WS-Security UsernameToken header. A camera rejects a `cameraTime` that differs from its clock by a few seconds. */
export async function createSecurityHeader(cryptography: Cryptography, { username, password }: Login, cameraTime: number): Promise<string> {
  const nonce = cryptography.getRandomBytes(NONCE_BYTE_COUNT);
  const created = new Date(cameraTime).toISOString().replace(/\.\d+Z$/, 'Z');
  const passwordDigest = await cryptography.computeDigest('SHA-1', concatenateBytes([nonce, encodeUtf8(created + password)]));
  return [
    `<s:Header><Security xmlns="${WS_SECURITY_PREFIX}-wssecurity-secext-1.0.xsd"><UsernameToken>`,
    `<Username>${escapeXml(username)}</Username>`,
    `<Password Type="${WS_SECURITY_PREFIX}-username-token-profile-1.0#PasswordDigest">${encodeBase64(passwordDigest)}</Password>`,
    `<Nonce EncodingType="${WS_SECURITY_PREFIX}-soap-message-security-1.0#Base64Binary">${encodeBase64(nonce)}</Nonce>`,
    `<Created xmlns="${WS_SECURITY_PREFIX}-wssecurity-utility-1.0.xsd">${created}</Created>`,
    '</UsernameToken></Security></s:Header>',
  ].join('');
}

export function createSoapRequest(url: string, { service, name, argumentsXml = '' }: SoapOperation, headerXml = ''): HttpRequest {
  const namespace = `http://www.onvif.org/ver10/${service}/wsdl`;
  return {
    method: 'POST',
    url,
    headers: { 'Content-Type': `application/soap+xml; charset=utf-8; action="${namespace}/${name}"` },
    body: [
      '<?xml version="1.0" encoding="UTF-8"?><s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope">',
      `${headerXml}<s:Body><${name} xmlns="${namespace}">${argumentsXml}</${name}></s:Body>`,
      '</s:Envelope>',
    ].join(''),
    maxByteCount: MAX_RESPONSE_BYTE_COUNT,
  };
}

/** Returns the children of the SOAP Body element, or null if `response` is no SOAP envelope. */
export function parseSoapBody(response: HttpResponse): Record<string, unknown> | null {
  const xml = new TextDecoder().decode(response.body);
  // SOAP forbids a document type, whose entities could expand to any size.
  if (/<!DOCTYPE/i.test(xml)) {
    return null;
  }
  try {
    return envelopeSchema.parse(xmlParser.parse(xml)).Envelope.Body;
  }
  catch {
    return null;
  }
}

/** Returns the result of `operationName`, validated with `schema`. Throws CameraError for a fault or any other content. */
export function parseSoapResult<T>(response: HttpResponse, operationName: string, schema: z.ZodType<T, z.ZodTypeDef, unknown>): T {
  const body = parseSoapBody(response);
  if (AUTHENTICATION_FAULT_PATTERN.test(JSON.stringify(body?.Fault ?? ''))) {
    throw new CameraError('login', `${operationName} returned an authentication fault`);
  }
  assertSuccessStatus(response);
  const result = schema.safeParse(body?.[`${operationName}Response`]);
  if (!result.success) {
    throw new CameraError('invalidResponse', `${operationName} returned no valid ${operationName}Response element`);
  }
  return result.data;
}
