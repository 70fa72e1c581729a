import { createUniqueName } from '@/domain/board/text';

describe('createUniqueName', () => {
  it.each([
    ['Wall', [], 'Wall'],
    ['Wall', ['Wall'], 'Wall 2'],
    ['Wall 1', ['Wall 1', 'Wall 2'], 'Wall 3'],
    ['Type 74', ['Type 74'], 'Type 75'],
    ['No 99999999999999999', ['No 99999999999999999'], 'No 99999999999999999 2'],
  ])('turns %p among %j into %p', (name, existingNames, expected) => {
    expect(createUniqueName(name, existingNames)).toBe(expected);
  });

  it('truncates a 60-character name to fit the number', () => {
    const name = '𠮷'.repeat(60);

    expect(createUniqueName(name, [name])).toBe(`${'𠮷'.repeat(58)} 2`);
  });
});
