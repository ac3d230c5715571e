import { X509Certificate, generateKeyPairSync, sign } from 'node:crypto';
import jsrsasign from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

/** Apple's library requires these marker extensions on the intermediate and the leaf. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

export function generateKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(name, extensions, issuer = null) {
  const { publicKey, privateKey } = generateKeyPair();
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

export function encodeJwsPart(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Generates a three-certificate chain shaped like Apple's, and signs JWS payloads with it. */
export function createSigningAuthority() {
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate('Test Intermediate', [CA_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = issueCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload) {
    const content = `${encodeJwsPart({ alg: 'ES256', x5c })}.${encodeJwsPart(payload)}`;
    const signature = sign('sha256', Buffer.from(content), { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
