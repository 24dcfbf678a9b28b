import { findNamedStandards } from '../../src/utils/standards/findNamedStandards';
import { findColorConflict } from './auditColor';
import { indexSources } from './indexSources';

function findRemovedIds({ previousPaints }, paintsById) {
  return previousPaints
    .filter(({ id }) => !paintsById.has(id))
    .map(({ id }) => `${id}: would be removed, but users' records refer to it`);
}

function findSharedBarcodes({ paints }) {
  const idsByBarcode = new Map();
  const errors = [];
  for (const { id, barcodes } of paints) {
    for (const barcode of barcodes) {
      if (idsByBarcode.has(barcode)) {
        errors.push(
          `${id}: barcode ${barcode} is also on ${idsByBarcode.get(barcode)}`,
        );
      }
      idsByBarcode.set(barcode, id);
    }
  }
  return errors;
}

function findUnreviewedConflicts({ paints, standards, tables }) {
  const keptIds = new Set(
    tables.colorCorrections
      .filter(row => row.basis === 'kept')
      .map(row => row.id),
  );
  return paints
    .filter(
      paint => !keptIds.has(paint.id) && findColorConflict(paint, standards),
    )
    .map(
      ({ id, hex, names }) =>
        `${id}: hex ${hex} contradicts the name "${names.en}"`,
    );
}

function findUnknownCorrectionIds({ tables }, paintsById) {
  return [...tables.colorCorrections, ...tables.attributeCorrections]
    .filter(({ id }) => !paintsById.has(id))
    .map(({ id }) => `${id}: has a correction, but is not in the catalog`);
}

/** Checks that each corrected HEX is the value that its `basis` supplies. */
function findUnsupportedCorrections(
  { sources, standards, tables },
  paintsById,
) {
  const { colorackRowsById } = indexSources(sources);
  const sourceHexesById = new Map(
    sources.products.map(({ id, hex }) => [id, hex]),
  );
  const hexGettersByBasis = {
    colorack: row => colorackRowsById.get(row.id)?.hex,
    standard: row => findNamedStandards(row.reference, standards)[0]?.hex,
    sibling: row => paintsById.get(row.reference)?.hex,
    withdrawn: () => '',
    kept: row => row.sourceHex,
  };
  return tables.colorCorrections.flatMap(row => {
    if (row.sourceHex !== sourceHexesById.get(row.id)) {
      return [`${row.id}: the source's hex is no longer ${row.sourceHex}`];
    }
    return row.hex === hexGettersByBasis[row.basis]?.(row)
      ? []
      : [`${row.id}: basis "${row.basis}" does not supply hex ${row.hex}`];
  });
}

/**
 * Lists the reasons why an imported catalog must not be written.
 * @param {{paints, previousPaints, standards, sources, tables}} importData
 * @returns {string[]} One message per error, starting with the paint's id.
 */
export function findImportErrors(importData) {
  const paintsById = new Map(importData.paints.map(paint => [paint.id, paint]));
  return [
    findRemovedIds,
    findSharedBarcodes,
    findUnreviewedConflicts,
    findUnknownCorrectionIds,
    findUnsupportedCorrections,
  ].flatMap(findErrors => findErrors(importData, paintsById));
}
