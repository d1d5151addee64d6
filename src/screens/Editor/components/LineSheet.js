import {useState} from 'react';
import {
  ActionButton,
  Columns,
  Copy,
  LinkButton,
  Split,
  Strip,
} from '~components/Common';
import KindField from '~components/Document/KindField';
import {
  FormSheet,
  MoneyField,
  QUANTITY_AND_PRICE,
  QuantityField,
  TextField,
  ToggleField,
} from '~components/Form';
import {useLocale} from '~context/locale';
import {QUANTITY} from '~domain/numberFields';
import {priceLine} from '~domain/totals';
import {usePricing} from '~hooks/useEditor';
import {useFields, useSubmit, useTypedNumber} from '~hooks/useEntryForm';
import {useJobs} from '~hooks/useJobs';
import {useLineForm} from '~hooks/useLineForm';
import {useRead} from '~hooks/useRead';
import ItemChip from './ItemChip';

const Suggestions = ({form, original, currencyCode, onChoose}) => {
  const typed = useFields(form, ['description']).description.trim();
  const {data = []} = useRead(
    'itemSuggestions',
    {typed, currencyCode, limit: 4},
    {skip: typed === '' || typed === original},
  );
  const others = data.filter(item => item.description !== typed);
  return (
    others.length > 0 && (
      <Strip>
        {others.map(item => (
          <ItemChip
            key={item.description}
            item={item}
            currencyCode={currencyCode}
            onPress={onChoose}
          />
        ))}
      </Strip>
    )
  );
};

const LineAmount = ({form, price, pricing}) => {
  const {t, format} = useLocale();
  const line = {
    ...useFields(form, ['kind']),
    qty: useTypedNumber(form, 'qty', QUANTITY) ?? '0',
    unitPriceMinor: useTypedNumber(form, 'unitPriceMinor', price) ?? 0,
  };
  const {baseMinor, markupMinor} = priceLine(line, pricing.markupPct);
  return (
    <>
      <Copy variant="strong">{format.money(baseMinor, pricing)}</Copy>
      {markupMinor > 0 && (
        <Copy variant="caption" ink="muted" align="right">
          {t('line.plusMarkup', {amount: format.money(markupMinor, pricing)})}
        </Copy>
      )}
    </>
  );
};

/** Confirms in its own label, because a toast would lie behind the sheet. */
const KeepAsPreset = ({form, currencyCode}) => {
  const {t} = useLocale();
  const {savePreset} = useJobs();
  const [submit] = useSubmit(form);
  const typed = JSON.stringify(
    useFields(form, ['description', 'kind', 'qty', 'unitPriceMinor']),
  );
  const [saved, setSaved] = useState(null);
  const save = async ({description, kind, unitPriceMinor, qty: defaultQty}) => {
    await savePreset({
      description,
      kind,
      unitPriceMinor,
      defaultQty,
      currencyCode,
    });
    setSaved(typed);
  };
  const look =
    saved === typed
      ? {icon: 'bookmark-check', ink: 'green', label: t('presets.saved')}
      : {icon: 'bookmark-plus-outline', label: t('presets.saveLine')};
  return (
    <LinkButton {...look} aria-live="polite" onPress={() => submit(save)} />
  );
};

const LineSheet = ({draftForm, items, onType}) => {
  const {t} = useLocale();
  const {opened, lines, change, open, put} = items;
  const pricing = usePricing(draftForm, []);
  const {currencyCode} = pricing;
  const {form, price, setKind, complete} = useLineForm({
    opened,
    pricing,
    onType,
  });
  const [submit] = useSubmit(form);
  const {id, description, unitPriceMinor} = opened.line;
  const isNew = !lines.some(line => line.id === id);
  const asksForPrice = description !== '' && unitPriceMinor === null;

  // After the submit, or the next line would start out as a submitted form.
  const finish = async thenAnother => {
    let checked;
    await submit(line => (checked = line));
    if (checked) {
      put(checked, {thenAnother});
    }
  };
  const remove = () => {
    change({type: 'remove', id});
    open(null);
  };

  return (
    <FormSheet
      form={form}
      title={isNew ? t('line.add') : t('line.edit')}
      action={<KeepAsPreset form={form} currencyCode={currencyCode} />}
      onClose={() => open(null)}
      buttons={
        <>
          <ActionButton
            kind="outline"
            label={isNew ? t('line.addAnother') : t('common.remove')}
            onPress={isNew ? () => finish(true) : remove}
          />
          <ActionButton
            label={isNew ? t('common.add') : t('common.done')}
            onPress={() => finish(false)}
          />
        </>
      }>
      <KindField form={form} onChange={setKind} />
      <TextField
        form={form}
        name="description"
        label={t('fields.description')}
        autoFocus={description === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('unitPriceMinor')}
      />
      <Suggestions
        form={form}
        original={description}
        currencyCode={currencyCode}
        onChoose={complete}
      />
      <Columns widths={QUANTITY_AND_PRICE}>
        <QuantityField form={form} name="qty" label={t('fields.quantity')} />
        <MoneyField
          form={form}
          name="unitPriceMinor"
          label={t('fields.unitPrice')}
          hint={asksForPrice && t('line.priceNeeded', {currency: currencyCode})}
          currencyCode={currencyCode}
          autoFocus={asksForPrice}
        />
      </Columns>
      <Split
        whole
        end={<LineAmount form={form} price={price} pricing={pricing} />}>
        <ToggleField form={form} name="taxable" label={t('fields.taxable')} />
      </Split>
    </FormSheet>
  );
};

export default LineSheet;
