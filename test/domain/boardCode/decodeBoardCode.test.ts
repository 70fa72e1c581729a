import { MAX_CODE_BYTES } from '@/domain/boardCode/codeFormat';
import { decodeBoardCode } from '@/domain/boardCode/decodeBoardCode';
import { buildDocument } from '@test/builders';

const HEADER = 'TACBOARD v1';
const PAYLOAD = encodePayload(buildDocument());

function encodePayload(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64');
}

function wrapLines(payload: string, separator: string): string {
  return payload.replace(/.{61}/g, `$&${separator}`);
}

const DELIVERIES: Record<string, (payload: string) => string> = {
  unchanged: (payload) => `${HEADER}\n${payload}`,
  'on one line': (payload) => `${HEADER} ${payload}`,
  'with its line break removed': (payload) => HEADER + payload,
  'with the header in another case': (payload) => `Tacboard V1\n${payload}`,
  'with a BOM and CRLF': (payload) => `\ufeff${HEADER}\r\n${wrapLines(payload, '\r\n')}\r\n`,
  'with CR line ends': (payload) => `${HEADER}\r${wrapLines(payload, '\r')}\r\rBye`,
  'with trailing blanks': (payload) => `${HEADER} \t\n${wrapLines(payload, '  \n')}  `,
  'in nested mail quotes': (payload) => `> > ${HEADER}\n> >\n> > ${wrapLines(payload, '\n> > ')}\n> Thanks`,
  'wrapped inside the header': (payload) => `> Try TACBOARD\n> v1 ${payload}`,
  'in a code fence': (payload) => `\`\`\`\n${HEADER}\n${payload}\n\`\`\``,
  'fenced below a bold header': (payload) => `**${HEADER}**\n\`\`\`\n${payload}\n\`\`\``,
  'with no-break and full-width spaces': (payload) => `TACBOARD\u00a0v1\u3000${wrapLines(payload, '\u00a0')}`,
  'with zero-width spaces': (payload) => `${HEADER}\n${wrapLines(payload, '\u200b')}`,
  'with soft hyphens': (payload) => `${HEADER}\n${wrapLines(payload, '\u00ad')}`,
  'inside Japanese text': (payload) => `配置です「${HEADER}\n${payload}」よろしく`,
  'after prose that mentions the header': (payload) => `This is a ${HEADER} code\n${HEADER}\n${payload}`,
  'after prose that mentions a newer version': (payload) => `Not TACBOARD v2 yet:\n${HEADER}\n${payload}`,
  'after a truncated copy': (payload) => `${HEADER}\n${payload.slice(0, 99)}\n${HEADER}\n${payload}`,
  'before another code': (payload) => `${HEADER}\n${payload}\n${HEADER}\n${PAYLOAD}`,
  'directly before a line of words': (payload) => `${HEADER}\n${payload}\nSee you on Friday`,
  'before a word that decodes to braces': (payload) => `${HEADER}\n${payload} fX19`,
  'without its padding': (payload) => `${HEADER}\n${payload.replaceAll('=', '')}`,
  'without its padding, before words': (payload) =>
    `${HEADER}\n${payload.replaceAll('=', '')}\nSent from my phone`,
};

// Three consecutive JSON lengths give the three lengths of padding.
describe.each(['', 'a', 'aa'])('a code whose board name ends with "%s"', (nameSuffix) => {
  const document = buildDocument({ name: `工場 "}]\\ 🤖${nameSuffix}` });

  it.each(Object.entries(DELIVERIES))('is read %s', (_, deliverPayload) => {
    expect(decodeBoardCode(deliverPayload(encodePayload(document)))).toEqual({ ok: true, document });
  });
});

describe('decodeBoardCode', () => {
  const LATIN_1_PAYLOAD = Buffer.from(JSON.stringify(buildDocument({ name: 'Café' })), 'latin1').toString(
    'base64',
  );

  it.each([
    ['an empty text', 'invalidHeader', ''],
    ['plain words', 'invalidHeader', 'hello'],
    ['a payload alone', 'invalidHeader', PAYLOAD],
    ['version 0', 'invalidHeader', `TACBOARD v0\n${PAYLOAD}`],
    ['version 2', 'unsupportedVersion', `TACBOARD v2\n${PAYLOAD}`],
    ['version 10', 'unsupportedVersion', `TACBOARD v10\n${PAYLOAD}`],
    [
      'version 2 after a mention of version 1',
      'unsupportedVersion',
      `Not ${HEADER}!\nTACBOARD v2\n${PAYLOAD}`,
    ],
    ['a header alone', 'invalidJson', HEADER],
    ['a truncated payload', 'invalidJson', `${HEADER}\n${PAYLOAD.slice(0, 101)}…`],
    ['a payload with a blank line', 'invalidJson', `${HEADER}\n${wrapLines(PAYLOAD, '\n \n')}`],
    ['a payload that is not JSON', 'invalidJson', `${HEADER}\n${btoa('{board}')}`],
    ['a payload that is not UTF-8', 'invalidJson', `${HEADER}\n${LATIN_1_PAYLOAD}`],
    ['2 MB of headers', 'invalidJson', ''.padEnd(MAX_CODE_BYTES, `${HEADER} e10 `)],
    ['2 MB of Base64', 'invalidJson', HEADER.padEnd(MAX_CODE_BYTES, 'A')],
    ['one byte over 2 MB', 'sizeLimitExceeded', `${HEADER}\n${PAYLOAD}`.padEnd(2_097_153)],
    ['over 2 MB in fewer characters', 'sizeLimitExceeded', `${HEADER}\n${PAYLOAD}`.padEnd(750_000, '機')],
  ])('rejects %s as %s', (_, code, text) => {
    expect(decodeBoardCode(text)).toEqual({ ok: false, error: { code } });
  });

  it('accepts a text of exactly 2 MB', () => {
    expect(decodeBoardCode(`${HEADER}\n${PAYLOAD}`.padEnd(2_097_152)).ok).toBe(true);
  });

  it('names the value that is out of range and its limit', () => {
    const result = decodeBoardCode(`${HEADER}\n${encodePayload(buildDocument({ widthIn: 73 }))}`);

    const violation = { path: ['board', 'widthIn'], constraint: { kind: 'length', min: 12, max: 72 } };
    expect(result).toEqual({ ok: false, error: { code: 'invalidValue', violation } });
  });

  it('rejects deeply nested JSON without throwing', () => {
    const json = '['.repeat(100_000) + ']'.repeat(100_000);

    expect(decodeBoardCode(`${HEADER}\n${btoa(json)}`).ok).toBe(false);
  });
});
