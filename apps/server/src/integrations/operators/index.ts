export { connectFareCardIssuer } from './fare-card-issuer.ts';
export type { CardReading, FareCardIssuer, IssuerStep } from './fare-card-issuer.ts';
export type { OperatorAccount } from './operator.ts';
export { connectTollOperator, type TollOperator } from './toll-operator.ts';
