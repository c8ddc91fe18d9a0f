interface FormVersions<Values> {
  /** What the form opened with. */
  initial: Values;
  edited: Values;
  /** From the stored record, which sync may have changed since. */
  current: Values;
}

/**
 * Takes the fields that the user changed from `edited`, and the rest from
 * `current`. The fields of each of `linkedGroups` come from the same version.
 */
export function mergeFormValues<Values extends object>(
  {initial, edited, current}: FormVersions<Values>,
  linkedGroups: (keyof Values)[][] = [],
): Values {
  const fields = Object.keys(edited) as (keyof Values)[];
  const editedFields = fields
    .filter(field => edited[field] !== initial[field])
    .flatMap(
      field => linkedGroups.find(group => group.includes(field)) ?? [field],
    );
  return {
    ...current,
    ...Object.fromEntries(editedFields.map(field => [field, edited[field]])),
  };
}
