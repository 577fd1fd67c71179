import { SECOND_MS } from '@thataway/contract';

/** Shows progress on standard error: one line that updates in a terminal, a few lines in a log. */
export function createProgressLine(label: string) {
  const { stderr } = process;
  const intervalMs = stderr.isTTY ? 0.1 * SECOND_MS : 5 * SECOND_MS;
  const clear = () => void (stderr.isTTY && stderr.write('\r\x1b[K'));
  let shown = { step: '', at: 0 };
  return {
    clear,
    show(progress: string): void {
      const [step = ''] = progress.split(':');
      if (step === shown.step && Date.now() - shown.at < intervalMs) return;
      shown = { step, at: Date.now() };
      clear();
      stderr.write(`${label}: ${progress}${stderr.isTTY ? '' : '\n'}`);
    },
  };
}
