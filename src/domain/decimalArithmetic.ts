import Big from 'big.js';

export function sumDecimals(values: readonly number[]): number {
  if (values.length < 2) return values[0] ?? 0;
  return values.reduce((sum, value) => sum.plus(value), Big(0)).toNumber();
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return subtrahend === 0 ? minuend : Big(minuend).minus(subtrahend).toNumber();
}

export function multiplyDecimals(first: number, second: number): number {
  return Big(first).times(second).toNumber();
}
