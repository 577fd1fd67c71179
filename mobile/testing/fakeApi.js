// Answers for the server, call by call. The browser tests run against the real one.
// Import it before the code under test.
const ok = (value) => ({ ok: true, value });
const failed = (reason) => ({ ok: false, reason });

const ANSWERS = {
  search: () => ({ places: [] }),
  createInvite: () => ({ code: 'KXW7PQ' }),
  invite: () => ({}),
  notes: () => ({ notes: [] }),
  postNote: (_, { id, text }) => ({ id, text, createdAt: new Date().toISOString() }),
  reportNote: () => {},
  subscription: () => {},
  mailbox: ({ after }) => ({ events: [], cursor: after }),
};

const mockApi = Object.fromEntries(Object.keys(ANSWERS).map((name) => [name, jest.fn()]));
jest.mock('@/lib/api/client', () => ({ api: mockApi }));

beforeEach(() => {
  for (const [name, answer] of Object.entries(ANSWERS)) {
    mockApi[name].mockReset().mockImplementation(async (...args) => ok(answer(...args)));
  }
});

module.exports = { api: mockApi, ok, failed };
