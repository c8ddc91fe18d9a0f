import {type FormikContextType, type FormikValues, useFormik} from 'formik';
import {useState} from 'react';
import type {Schema} from 'yup';
import {mergeFormValues} from './mergeFormValues';

interface Options<Values> {
  /** Undefined for a new record, and once sync has deleted the record. */
  storedValues: Values | undefined;
  emptyValues: Values;
  validationSchema: Schema;
  linkedFields?: (keyof Values)[][];
  onSubmit(values: Values): Promise<void>;
}

/** A form whose save keeps what sync changed in the fields that the user left alone. */
export function useRecordForm<Values extends FormikValues>({
  storedValues,
  emptyValues,
  validationSchema,
  linkedFields,
  onSubmit,
}: Options<Values>): FormikContextType<Values> {
  const [initialValues] = useState(storedValues ?? emptyValues);
  const form: FormikContextType<Values> = useFormik({
    initialValues,
    validationSchema,
    onSubmit: edited =>
      onSubmit(
        mergeFormValues(
          {initial, edited, current: storedValues ?? initial},
          linkedFields,
        ),
      ),
  });
  // Formik clones `initialValues`, and an unedited field stays identical to that clone.
  const [initial] = useState<Values>(form.values);
  return form;
}
