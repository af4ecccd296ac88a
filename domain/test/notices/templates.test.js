import { describe, expect, it } from 'vitest';

import {
  renderTemplate,
  templateProblem,
} from '../../src/notices/templates.js';

describe('templates', () => {
  it("keep people's text as it is, and never read it as a template", () => {
    const name = "<b>O'Neil & {{address}}";

    expect(renderTemplate('Hi {{name}}', { name, address: 'x' })).toBe(
      `Hi ${name}`,
    );
  });

  it('take the common fields and their own', () => {
    expect(
      templateProblem('{{ firstName }} {{amount}}', { amount: 'Amount' }),
    ).toBeNull();
  });

  it.each([
    'Hi {{firstName',
    'Hi {firstName}',
    '{{gateCode}}',
    '{{#name}}{{constructor}}{{/name}}',
    '{{> name}}',
    '{{=< >=}}',
  ])('refuse %j', (template) => {
    expect(templateProblem(template)).toHaveProperty('message');
  });
});
