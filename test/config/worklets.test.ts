import { join } from 'node:path';
import ts from 'typescript';

import { listWorkletFaults } from '@test/support/workletFaults';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const SOURCE_PATHS = ts.sys.readDirectory(SOURCE_DIRECTORY, ['.ts', '.tsx']);
const OPTIONS: ts.CompilerOptions = {
  jsx: ts.JsxEmit.Preserve,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  noLib: true,
  noResolve: true,
  paths: { '@/*': [`${SOURCE_DIRECTORY}/*`] },
};

/** Returns a program of `paths` alone, so every function that it can resolve is the app's own. */
function createProgram(paths: string[], readFile: (path: string) => string | undefined) {
  const host = ts.createCompilerHost(OPTIONS, true);
  host.readFile = readFile;
  return ts.createProgram(paths, OPTIONS, host);
}

it('finds no call in a worklet of the app that would throw on the UI thread', () => {
  expect(listWorkletFaults(createProgram(SOURCE_PATHS, ts.sys.readFile))).toEqual([]);
});

it('detects a directive that is removed from an imported function', () => {
  const program = createProgram(SOURCE_PATHS, (path) => {
    const source = ts.sys.readFile(path);
    return path.endsWith('/camera.ts') ? source?.replaceAll("'worklet';", '') : source;
  });

  expect(listWorkletFaults(program)).toContain('useBoardGesture.ts: pinchCamera is not a worklet');
});

it.each([
  ['useAnimatedStyle(() => getScale());'],
  ['Gesture.Pan().minDistance(1).onUpdate(() => getScale());'],
  ["function scaleAll(values) { 'worklet'; return values.map(getScale); }"],
])('detects the plain function in %s', (source) => {
  const program = createProgram(['sample.ts'], () => `const getScale = () => 1; ${source}`);

  expect(listWorkletFaults(program)).toEqual(['sample.ts: getScale is not a worklet']);
});

it('detects a worklet that is declared after its caller', () => {
  const source = `
    function getSize() { 'worklet'; return getScale(); }
    function getScale() { 'worklet'; return 1; }`;

  expect(listWorkletFaults(createProgram(['sample.ts'], () => source))).toEqual([
    'sample.ts: getScale is declared after the worklet that captures it',
  ]);
});
