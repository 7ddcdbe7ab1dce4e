import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { docTypeOf, isTyped, type FieldDef } from '../../common/model/docTypes';
import { KINDS } from '../../common/model/kinds';
import { withTranslatedLabel } from '../../common/format/translate';
import { strings, type Strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Loading } from '../../components/Loading';
import { Content, Screen } from '../../components/Screen';
import { useBreakpoints } from '../../components/useBreakpoints';
import type { ScreenProps } from '../routes';
import { usePageCount } from '../shared/DraftPages';
import { DraftPreview } from '../shared/DraftPreview';
import { useAccount } from '../shared/services';
import { useLocalTime } from '../shared/useLocalTime';
import { useStorageAlert } from '../shared/useStorageAlert';
import { useDialog } from '../shared/useDialog';
import { useOpenDraft } from '../shared/useOpenDraft';
import { CardNumberNotice } from './CardNumberNotice';
import { DuplicateWarning } from './DuplicateWarning';
import { FormField } from './FormField';
import { PagesBar } from './PagesBar';
import { RefundNotice, RefundOffer, RefundSwitch } from './Refund';
import { useFormFields } from './useFormFields';
import { useDraftForm } from './useDraftForm';
import { useSaveOrDiscard } from './useSaveOrDiscard';
import { useFieldFocus } from './useFieldFocus';

const words = (): Strings['details'] => strings().details;
const NO_FIELDS: readonly FieldDef[] = [];

export function DetailsScreen({ navigation, route }: ScreenProps<'Details'>): ReactNode {
  const draft = route.params;
  const ready = useOpenDraft(draft);
  const docType = docTypeOf(useAccount(), draft.kind);
  const fields = useMemo(() => docType?.fields.map(withTranslatedLabel) ?? NO_FIELDS, [docType]);
  const { largeText, cramped } = useBreakpoints();
  const { today } = useLocalTime();
  const scroller = useRef<ScrollViewInstance>(null);
  // A problem shows in the footer and not in the snackbar, which the keyboard hides on iOS.
  const [problem, setProblem] = useState<string>();
  const alertIfFails = useStorageAlert(setProblem);
  const [dialog, ask] = useDialog();
  const [shownPage, showPage] = useState<number>();
  const formFields = useFormFields(fields);
  const focus = useFieldFocus(fields, scroller);
  const form = useDraftForm({ draft, formFields, today, alertIfFails });
  const saveOrDiscard = useSaveOrDiscard({
    draft,
    form,
    focus,
    alertIfFails,
    ask,
    setProblem,
    showPage,
  });
  const { stored, values, suggestedKeys } = form;
  const hasPages = usePageCount(draft.id) > 0;
  if (hasPages && problem === strings().pageProblems.noPages) setProblem(undefined);
  const lastTyped = fields.filter(isTyped).pop();
  const { refundable } = KINDS[draft.kind];
  const acceptRefund = refundable && form.acceptRefund;
  // On a small phone the offer would cover the amount that is being typed.
  const offerMayCover = cramped && acceptRefund !== undefined;
  useEffect(() => {
    if (offerMayCover) focus.showFocused();
  }, [focus, offerMayCover]);

  const discard = (
    <Button
      label={words().discard}
      look="destructive"
      busy={saveOrDiscard.discarding}
      onPress={saveOrDiscard.discard}
      style={styles.discard}
    />
  );
  const footer = (
    <>
      {problem ? (
        <Banner tone="failed" title={problem} />
      ) : acceptRefund ? (
        <RefundOffer onAccept={acceptRefund} />
      ) : (
        stored && (
          <>
            <CardNumberNotice draft={stored} />
            {stored.refundSuggested && !largeText && <RefundNotice />}
            <DuplicateWarning draft={stored} values={values} today={today} />
          </>
        )
      )}
      <View style={styles.buttons}>
        {!largeText && discard}
        <Button
          label={words().save}
          busy={saveOrDiscard.saving}
          onPress={saveOrDiscard.save}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={stored?.refund ? strings().refund.title : words().title(strings().kinds[draft.kind])}
      onBack={navigation.goBack}
      footer={ready && footer}
    >
      {ready ? (
        <Content ref={scroller}>
          {!docType && (
            <Banner tone="failed" title={words().kindOffTitle} body={words().kindOffBody} />
          )}
          {stored?.corrects && (
            <Banner
              tone="neutral"
              title={words().corrects(stored.corrects)}
              body={hasPages ? undefined : strings().correction.needsPages}
            />
          )}
          {stored?.doubt && (
            <Banner tone="waiting" title={words().inDoubtTitle} body={words().inDoubtBody} />
          )}
          <View style={styles.fields}>
            <View style={styles.whole}>
              <PagesBar
                draft={draft}
                hasSuggestions={suggestedKeys.length > 0 || stored?.refundSuggested === true}
              />
            </View>
            {formFields.map((formField) => {
              const { key } = formField.def;
              return (
                <FormField
                  key={key}
                  formField={formField}
                  value={values[key] ?? ''}
                  suggested={suggestedKeys.includes(key)}
                  error={form.errorOf(key)}
                  today={today}
                  last={formField.def === lastTyped}
                  focus={focus}
                  onChange={form.change}
                  onLeave={form.leave}
                />
              );
            })}
            {refundable && (
              <View style={[styles.whole, styles.refund]}>
                <RefundSwitch draft={stored} onChange={form.setRefund} />
              </View>
            )}
          </View>
          {largeText && <View>{discard}</View>}
        </Content>
      ) : (
        <Loading />
      )}
      {dialog}
      {stored && shownPage !== undefined && (
        <DraftPreview
          draft={draft}
          stored={stored.pages}
          firstShown={shownPage}
          onRetake={(retake) => navigation.navigate('Capture', { ...draft, retake }, { pop: true })}
          onClose={() => showPage(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  whole: { width: '100%', marginBottom: space.m },
  refund: { marginTop: space.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  discard: { flexGrow: 1 },
  save: { flexGrow: 8 },
});
