import { normalizeDigits } from '../../../src/domain/numbers.js';
import { evaluateTerms } from '../../support/arithmetic.js';

export async function enterAnswer(app, answer) {
  for (const digit of String(answer)) {
    await app.press(new RegExp(`^[${digit}${'٠١٢٣٤٥٦٧٨٩'[digit]}]$`));
  }
  await app.press(app.t('maths.check'));
}

/** Solves problems from what the screen shows. */
export async function solveProblems(app, problemCount) {
  for (let index = 0; index < problemCount; index += 1) {
    const text = await app.getControl('heading', /[+−×]/).textContent();
    const answer = evaluateTerms(normalizeDigits(text).split(' '));
    await enterAnswer(app, answer);
  }
}
