import { decodeBoardCode } from '@/domain/boardCode/decodeBoardCode';
import { decodeBoardFile } from '@/domain/boardCode/decodeBoardFile';
import { readFixtureBytes, readFixtureText } from '@test/fixtures/readFixture';

// Users have shared such files. When a test here fails, fix the reader and leave the fixtures unchanged.
describe('a version 1 export', () => {
  it('opens from text', () => {
    expect(decodeBoardCode(readFixtureText('v1/match-log.txt'))).toMatchObject({
      document: JSON.parse(readFixtureText('v1/match-log.json')),
    });
  });

  it('opens from a PNG', () => {
    expect(decodeBoardFile(readFixtureBytes('v1/position.png'))).toMatchObject({
      document: { board: { name: 'Yard' }, units: [{ name: 'Lancer', side: 'B', x: 30, y: 6 }] },
    });
  });
});
