import { joinDetails } from '../../../utils/text';

/** The details that tell riders of the same name apart. */
export function formatRiderIdentity({ defaultPickup, externalId }) {
  return joinDetails([
    defaultPickup && (defaultPickup.address || defaultPickup.label),
    externalId && `ID ${externalId}`,
  ]);
}

export function formatContact({ email, phone }) {
  return joinDetails([email, phone]);
}
