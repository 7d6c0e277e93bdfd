import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIST_GAP, SPACE } from '../../design/layout';
import type { CitationFormControl } from '../../hooks/sources/useCitationForm';
import { TextField } from '../ui/TextField';

export function CitationFields({ control }: { control: CitationFormControl }): ReactElement {
  const nameProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  const codeProps = { control, autoCapitalize: 'none', autoCorrect: false } as const;
  const numberProps = { ...codeProps, keyboardType: 'numbers-and-punctuation' } as const;
  return (
    <>
      <TextField control={control} name="title" label="Title" multiline />
      <TextField
        {...nameProps}
        name="authors"
        label="Authors"
        hint="One per line. Put quotation marks around a name to keep it whole: “Carbon Brief”."
        multiline
      />
      <TextField {...codeProps} name="date" label="Date" hint="2019, May 2019 or 4 May 2019" />
      <TextField {...nameProps} name="journal" label="Journal" />
      <TextField {...nameProps} name="publisher" label="Publisher" />
      <View style={styles.row}>
        <View style={styles.cell}>
          <TextField {...numberProps} name="volume" label="Volume" />
        </View>
        <View style={styles.cell}>
          <TextField {...numberProps} name="issue" label="Issue" />
        </View>
      </View>
      <TextField {...numberProps} name="pages" label="Pages" />
      <TextField {...codeProps} name="doi" label="DOI" keyboardType="url" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: LIST_GAP, rowGap: SPACE.lg },
  cell: { flexGrow: 1, flexBasis: 130 },
});
