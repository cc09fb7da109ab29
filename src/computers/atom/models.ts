import type { Identity } from '@/models/device';
import { Fault } from '@/models/fault';
import { hex } from '@/wire/bytes';

import type { NameMatch, Product } from '../family';
import { identityOf } from '../identity';

/** Of `oceanic` or `pelagic`. Both keep their dives as the Oceanic Atom 2 did, hence this folder. */
export interface AtomModel {
  /** Its two bytes, as ASCII, begin the advertised name. */
  number: number;
  brand: string;
  product: string;
}

export interface AtomName {
  modelNumber: number;
  serial: string;
}

/** Two letters and the six-digit serial, which more digits may follow. Other makers do so too. */
export function splitName(name: string): AtomName | null {
  if (!/^[A-Z]{2}\d{6,}$/i.test(name)) return null;
  const letters = name.toUpperCase();
  const modelNumber = (letters.charCodeAt(0) << 8) | letters.charCodeAt(1);
  return { modelNumber, serial: name.slice(2, 8) };
}

export function matchName(
  models: readonly AtomModel[],
  name: string,
  isSupported = true,
): NameMatch | null {
  const modelNumber = splitName(name)?.modelNumber;
  const model = models.find(({ number }) => number === modelNumber);
  if (!model) return null;
  return { label: `${model.brand} ${model.product}`, isSupported, matchedLength: name.length };
}

/** There is no fallback: another model's layout would give believable nonsense. */
export function requireModel<Model extends AtomModel>(
  models: readonly Model[],
  modelNumber: number,
  otherwise: 'unsupported-model' | 'bad-record',
): Model {
  const model = models.find(({ number }) => number === modelNumber);
  if (!model) throw new Fault(otherwise, `The layout of model ${hex(modelNumber)} is unknown`);
  return model;
}

/** Editions that share a name make one row. No clock command is known for any. */
export function listProducts(models: readonly AtomModel[]): Product[] {
  return models
    .filter(({ product }, at) => models.findIndex((other) => other.product === product) === at)
    .map(({ brand, product }) => ({ brand, model: product, supportsClockSet: false }));
}

export function atomIdentity(
  family: string,
  { number, brand, product }: AtomModel,
  serial: string,
  firmware: string | null,
): Identity {
  return identityOf({
    family,
    modelNumber: number,
    brand,
    model: product,
    serial,
    firmware,
    supportsClockSet: false,
  });
}
