import { format } from 'node:util';

const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => {
    messages.push(`console.${method}: ${format(...values)}`);
  };
}

// Throwing from the console method itself would not do: the app or React could catch it.
afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
