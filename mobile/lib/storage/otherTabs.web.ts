import { forgetCaches } from './shelf';

// Another tab has written to the store. Acting on what was read before would undo its change.
addEventListener('storage', forgetCaches);
