import { createFileName } from '@/domain/boardCode/fileName';

describe('createFileName', () => {
  it.each([
    ['精製所の戦い (2)', '精製所の戦い (2).txt'],
    ['A/B: "plan"?', 'A B plan.txt'],
    ['[WIP] plan^2 #1 100%', 'WIP plan 2 1 100.txt'],
    ['../plan.', 'plan.txt'],
    ['first\nsecond\u202e', 'first second.txt'],
    ['???', 'sortie.txt'],
    ['CON', 'sortie CON.txt'],
    ['Convoy', 'Convoy.txt'],
  ])('turns %j into %j', (boardName, expected) => {
    expect(createFileName(boardName, 'txt')).toBe(expected);
  });
});
