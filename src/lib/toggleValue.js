/** Returns a copy of `values` without `value` if it has it, and with it otherwise. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
