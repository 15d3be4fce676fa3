const OPERATIONS = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
};

/** Evaluates terms such as `[17, '×', 6]` from left to right. */
export function evaluateTerms([left, operator, right, ...rest]) {
  return operator
    ? evaluateTerms([
        OPERATIONS[operator](Number(left), Number(right)),
        ...rest,
      ])
    : left;
}
