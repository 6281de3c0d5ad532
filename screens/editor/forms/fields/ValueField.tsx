import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ValueDescriptor } from '../fieldDescriptors';
import { DateField, DateTimeField } from './dateFields';
import { ImageField } from './ImageField';
import { ReferenceField, ReferenceListField } from './referenceFields';
import { ChoiceField, TextInputField, ToggleField } from './simpleFields';

export function ValueField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: ValueDescriptor<Values>;
}): ReactElement {
  switch (descriptor.kind) {
    case 'text':
      return <TextInputField descriptor={descriptor} />;
    case 'choice':
      return <ChoiceField descriptor={descriptor} />;
    case 'toggle':
      return <ToggleField descriptor={descriptor} />;
    case 'date':
      return <DateField descriptor={descriptor} />;
    case 'dateTime':
      return <DateTimeField descriptor={descriptor} />;
    case 'image':
      return <ImageField descriptor={descriptor} />;
    case 'reference':
      return <ReferenceField descriptor={descriptor} />;
    case 'referenceList':
      return <ReferenceListField descriptor={descriptor} />;
  }
}
