import { shareCode } from '../shareCode.web';

const browser = (navigator) =>
  Object.defineProperty(globalThis, 'navigator', { value: navigator, configurable: true });
const refusal = (name) => () => Promise.reject(Object.assign(new Error(), { name }));

test('shares the code as text', async () => {
  const share = jest.fn();
  browser({ share });

  expect(await shareCode('K7M2QX')).toBe('shared');
  expect(share).toHaveBeenCalledWith({ text: expect.stringContaining('K7M2QX') });
});

test('a dismissed sheet copies nothing', async () => {
  const writeText = jest.fn();
  browser({ share: refusal('AbortError'), clipboard: { writeText } });

  expect(await shareCode('K7M2QX')).toBe('cancelled');
  expect(writeText).not.toHaveBeenCalled();
});

test.each([
  ['no', undefined],
  ['a refused', refusal('NotAllowedError')],
])('with %s share sheet, copies the bare code', async (_name, share) => {
  const writeText = jest.fn();
  browser({ share, clipboard: { writeText } });

  expect(await shareCode('K7M2QX')).toBe('copied');
  expect(writeText).toHaveBeenCalledWith('K7M2QX');
});

test('a page on plain http has neither', async () => {
  browser({});

  expect(await shareCode('K7M2QX')).toBe('unavailable');
});
