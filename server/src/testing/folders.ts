import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Hands out empty folders and files for a test file. Call `removeAll` when it ends. */
export function testFolders() {
  const root = mkdtempSync(join(tmpdir(), 'thataway-test-'));
  const folder = () => mkdtempSync(join(root, 'folder-'));
  return {
    folder,
    /** Text and bytes are written as they are, anything else as JSON. */
    file(name: string, content: unknown): string {
      const path = join(folder(), name);
      writeFileSync(
        path,
        typeof content === 'string' || content instanceof Uint8Array
          ? content
          : JSON.stringify(content),
      );
      return path;
    },
    removeAll: () => rmSync(root, { recursive: true, force: true }),
  };
}
