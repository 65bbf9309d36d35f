import { Drafts } from '@/autosave/drafts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function editor(key = 'note', drafts = new Drafts()) {
  const writes = [];
  const target = { key, limit: 50, save: jest.fn(async (text) => void writes.push(text)) };
  return {
    drafts,
    target,
    writes,
    type: (text) => drafts.edit(target, text),
    status: () => drafts.statuses.getState()[key],
  };
}

test('writes 800 ms after the last change', async () => {
  const { type, writes, status } = editor();
  type('K');
  await jest.advanceTimersByTimeAsync(100);
  type('K 5.9');
  await jest.advanceTimersByTimeAsync(799);
  expect([writes, status()]).toEqual([[], 'saving']);
  await jest.advanceTimersByTimeAsync(1);
  expect([writes, status()]).toEqual([['K 5.9'], 'saved']);
  expect(jest.getTimerCount()).toBe(0);
});

test('writes once a second while typing never pauses', async () => {
  const { type, writes } = editor();
  for (let length = 1; length <= 30; length += 1) {
    type('x'.repeat(length));
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(writes.map((text) => text.length)).toEqual([10, 20, 30]);
});

test('a flush writes every draft at once, each to its own place', async () => {
  const first = editor('first');
  const second = editor('second', first.drafts);
  first.type('one');
  second.type('two');
  expect(await first.drafts.flush()).toBe(true);
  expect([first.writes, second.writes]).toEqual([['one'], ['two']]);
});

test('"saved" waits for the commit, and text typed meanwhile is written after it', async () => {
  const { drafts, target, type, writes, status } = editor();
  let commit;
  target.save.mockImplementationOnce(() => new Promise((resolve) => (commit = resolve)));
  type('old');
  void drafts.flush();
  type('new');
  const flushed = drafts.flush();
  await jest.advanceTimersByTimeAsync(5000);
  expect([writes, status(), drafts.unsaved('note')]).toEqual([[], 'saving', 'new']);
  commit();
  await flushed;
  expect([writes, status(), drafts.unsaved('note')]).toEqual([['new'], 'saved', undefined]);
});

test('a failed write keeps the text after its editor has closed, says so and tries again', async () => {
  const { drafts, target, type, writes, status } = editor();
  target.save.mockRejectedValueOnce(new Error('full')).mockRejectedValueOnce(new Error('full'));
  type('K 5.9');
  await drafts.release('note');
  expect([status(), drafts.unsaved('note')]).toEqual(['failed', 'K 5.9']);
  await jest.advanceTimersByTimeAsync(4000);
  expect([writes, status()]).toEqual([['K 5.9'], 'saved']);
});

test('text past the limit is held whole and refused, until it is shortened', async () => {
  const { drafts, type, writes, status } = editor();
  type('x'.repeat(51));
  expect(await drafts.flush()).toBe(false);
  expect([writes, status(), drafts.unsaved('note').length]).toEqual([[], 'tooLong', 51]);
  type('x'.repeat(50));
  expect(await drafts.flush()).toBe(true);
});

test('text that outgrows its limit while a write fails is reported as too long, not as being tried again', async () => {
  const { drafts, target, type, status } = editor();
  target.save.mockRejectedValueOnce(new Error('full'));
  type('K 5.9');
  const flushed = drafts.flush();
  type('x'.repeat(51));
  expect([await flushed, status()]).toEqual([false, 'tooLong']);
});

test("dictation's placeholder is dropped and nothing else is trimmed", async () => {
  const { drafts, type, writes } = editor();
  type(' Plan \ufffc\n');
  await drafts.flush();
  expect(writes).toEqual([' Plan \n']);
});
