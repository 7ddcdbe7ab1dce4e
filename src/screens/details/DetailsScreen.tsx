import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { findDocType, isTyped, type FieldDef } from '../../common/model/docTypes';
import { KINDS } from '../../common/model/kinds';
import { withTranslatedLabel } from '../../common/format/translate';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Loading } from '../../components/Loading';
import { Content, Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBreakpoints } from '../../components/useBreakpoints';
import type { DraftParams, ScreenProps } from '../routes';
import { usePageCount } from '../shared/DraftPages';
import { useAccount } from '../shared/services';
import { useLocalTime } from '../shared/useLocalTime';
import { useStorageAlert } from '../shared/useStorageAlert';
import { useDialog } from '../shared/useDialog';
import { useDraftPreview } from '../shared/useDraftPreview';
import { useOpenDraft } from '../shared/useOpenDraft';
import { FormField } from './FormField';
import { FormNotice } from './FormNotice';
import { PagesBar } from './PagesBar';
import { PurposeNotice } from './PurposeNotice';
import { RefundSwitch, RefundTool } from './Refund';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import { useFormFields } from './useFormFields';
import { useDraftForm } from './useDraftForm';
import { useSaveOrDiscard } from './useSaveOrDiscard';
import { useFieldFocus } from './useFieldFocus';

const NO_FIELDS: readonly FieldDef[] = [];

function wordTitle({ id, kind }: DraftParams, isRefund?: boolean, stack?: string[]): string {
  const { details, kinds, refund } = strings();
  if (!stack) return isRefund ? refund.title : details.title(kinds[kind]);
  const name = isRefund ? refund.label : kinds[kind];
  return strings().stack.place(name, stack.indexOf(id) + 1, stack.length);
}

export function DetailsScreen({ navigation, route }: ScreenProps<'Details'>): ReactNode {
  const words = strings().details;
  const draft = route.params;
  const { ready, stack, leave } = useOpenDraft(draft);
  const docType = findDocType(useAccount(), draft.kind);
  const fields = useMemo(() => docType?.fields.map(withTranslatedLabel) ?? NO_FIELDS, [docType]);
  const { largeText } = useBreakpoints();
  const { today } = useLocalTime();
  const scroller = useRef<ScrollViewInstance>(null);
  // A problem shows in the footer and not in the snackbar, which the keyboard hides on iOS.
  const [problem, setProblem] = useState<string>();
  const alertIfFails = useStorageAlert(setProblem);
  const [dialog, ask] = useDialog();
  const toCamera = useCallback(
    (retake?: string) => navigation.navigate('Capture', { ...draft, retake }, { pop: true }),
    [draft, navigation],
  );
  const [preview, showPage] = useDraftPreview(draft, toCamera);
  const formFields = useFormFields(fields);
  const focus = useFieldFocus(fields, scroller);
  const form = useDraftForm({ draft, formFields, today, alertIfFails });
  const saveOrDiscard = useSaveOrDiscard({ draft, form, focus, ask, setProblem, showPage, leave });
  const { stored, values, suggestedKeys } = form;
  const hasPages = usePageCount(draft.id) > 0;
  if (hasPages && problem === strings().pageProblems.noPages) setProblem(undefined);
  const lastTyped = fields.filter(isTyped).pop();
  const { refundable } = KINDS[draft.kind];
  useAskBeforeLeaving(form, ask);
  const refund = { draft: stored, onChange: form.setRefund };

  const title = wordTitle(draft, stored?.refund, stack);
  useAnnouncement(stack && title);

  const discard = (
    <Button
      label={words.discard}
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
      ) : (
        <FormNotice form={form} focus={focus} today={today} isAsking={Boolean(dialog)} />
      )}
      <View style={styles.buttons}>
        {!largeText && discard}
        <Button
          label={words.save}
          busy={saveOrDiscard.saving}
          onPress={saveOrDiscard.save}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      tools={ready && refundable && !largeText && <RefundTool {...refund} />}
      footer={ready && footer}
    >
      {ready ? (
        <Content ref={scroller}>
          {!docType && <Banner tone="failed" title={words.kindOffTitle} body={words.kindOffBody} />}
          {stored && <PurposeNotice draft={stored} hasPages={hasPages} />}
          {stored?.mayHaveArrived && (
            <Banner tone="waiting" title={words.inDoubtTitle} body={words.inDoubtBody} />
          )}
          <View style={styles.fields}>
            <View style={styles.whole}>
              <PagesBar
                draft={draft}
                hasSuggestions={suggestedKeys.length > 0 || stored?.refundSuggested === true}
                onShow={showPage}
                onAdd={toCamera}
              />
            </View>
            {formFields.map((formField) => {
              const { key } = formField.def;
              return (
                <FormField
                  key={key}
                  formField={formField}
                  value={values[key] ?? ''}
                  typed={form.unpicked[key]}
                  suggested={suggestedKeys.includes(key)}
                  error={form.getError(key)}
                  today={today}
                  last={formField.def === lastTyped}
                  focus={focus}
                  onChange={form.change}
                  onPick={form.pick}
                  onLeave={form.leave}
                />
              );
            })}
            {refundable && largeText && (
              <View style={[styles.whole, styles.refund]}>
                <RefundSwitch {...refund} />
              </View>
            )}
          </View>
          {largeText && <View>{discard}</View>}
        </Content>
      ) : (
        <Loading />
      )}
      {dialog}
      {preview}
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
