import { basename } from 'node:path';
import ts from 'typescript';

/** The worklets Babel plugin turns the function arguments of these calls into worklets. */
const WORKLET_HOOK =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI)$/;
const GESTURE_CALLBACK = /^Gesture\..*\.on[A-Z]\w+$/s;

type FunctionNode = ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction;

function isFunctionNode(node: ts.Node): node is FunctionNode {
  return ts.isFunctionDeclaration(node) || ts.isFunctionExpression(node) || ts.isArrowFunction(node);
}

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

function isWorklet(node: ts.Node): boolean {
  if (!isFunctionNode(node)) return false;
  const { body, parent } = node;
  if (body && ts.isBlock(body) && body.statements[0]?.getText() === "'worklet';") return true;
  const callee = ts.isCallExpression(parent) ? parent.expression.getText() : '';
  return WORKLET_HOOK.test(callee) || (GESTURE_CALLBACK.test(callee) && !callee.includes('.runOnJS(true)'));
}

/** Returns the callee of `call` and the functions passed to it, which also run on the calling thread. */
function listInvokedExpressions(call: ts.CallExpression, checker: ts.TypeChecker): ts.Expression[] {
  if (/^(scheduleOnRN|runOnJS)$/.test(call.expression.getText())) return [];
  const callbacks = call.arguments.filter(
    (argument) => checker.getTypeAtLocation(argument).getCallSignatures().length > 0,
  );
  return [call.expression, ...callbacks];
}

/** Returns the node that defines `expression`, or undefined when it is outside the program. */
function findDefinition(expression: ts.Expression, checker: ts.TypeChecker): ts.Node | undefined {
  const symbol = checker.getSymbolAtLocation(expression);
  const target = symbol && symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
  const declaration = target?.valueDeclaration;
  if (!declaration) return undefined;
  return (ts.isVariableDeclaration(declaration) && declaration.initializer) || declaration;
}

function describeFault(worklet: ts.Node, definition: ts.Node): string | null {
  const isLocal = ts.findAncestor(definition, (ancestor) => ancestor === worklet) !== undefined;
  if (isLocal) return null;
  if (!isWorklet(definition)) return 'is not a worklet';
  // The plugin replaces a declaration with a variable, so it is not hoisted and is captured as undefined.
  const isDeclaredLater =
    definition.getSourceFile() === worklet.getSourceFile() && definition.pos > worklet.pos;
  return isDeclaredLater ? 'is declared after the worklet that captures it' : null;
}

/** Returns a message for each call in a worklet of `program` that would throw on the UI thread. */
export function listWorkletFaults(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  const worklets = program.getSourceFiles().flatMap(listDescendants).filter(isWorklet);
  return worklets.flatMap((worklet) =>
    listDescendants(worklet)
      .filter(ts.isCallExpression)
      .flatMap((call) => listInvokedExpressions(call, checker))
      .flatMap((expression) => {
        const definition = findDefinition(expression, checker);
        const fault = definition && describeFault(worklet, definition);
        return fault
          ? [`${basename(worklet.getSourceFile().fileName)}: ${expression.getText()} ${fault}`]
          : [];
      }),
  );
}
