/** "1 patient", "2,000 patients". */
export function count(amount: number, one: string, many = `${one}s`): string {
  return `${amount < 1000 ? amount : amount.toLocaleString('en')} ${amount === 1 ? one : many}`;
}
