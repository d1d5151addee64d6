import {Columns, Panel} from '~components/Common';
import KindField from '~components/Document/KindField';
import {
  FormPage,
  MoneyField,
  QUANTITY_AND_PRICE,
  QuantityField,
  TextField,
} from '~components/Form';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {newId} from '~domain/ids';
import {decimalsOf} from '~domain/money';
import {moneyField, QUANTITY} from '~domain/numberFields';
import {presetSchema} from '~domain/schemas';
import {useEntryForm} from '~hooks/useEntryForm';
import {useJobs} from '~hooks/useJobs';
import {useSession} from '~hooks/useSession';

const PresetFormScreen = ({route}) => {
  const {t} = useLocale();
  const {confirm, toast} = useFeedback();
  const {settings} = useSession();
  const {savePreset, deletePreset} = useJobs();
  const preset = route.params?.preset;
  const {currencyCode} = preset ?? settings;
  const form = useEntryForm({
    schema: presetSchema,
    numbers: {
      defaultQty: QUANTITY,
      unitPriceMinor: moneyField(decimalsOf(currencyCode)),
    },
    values: preset ?? {
      id: newId(),
      description: '',
      kind: 'labour',
      defaultQty: '1',
      currencyCode,
    },
  });

  const remove = async () => {
    const name = preset.description;
    const isSure = await confirm({
      title: t('deletion.title', {name}),
      message: t('presets.documentsStay'),
      label: t('common.delete'),
      isDestructive: true,
    });
    if (isSure) {
      await deletePreset(preset.id);
      toast(t('done.deleted', {name}));
    }
    return isSure;
  };

  return (
    <FormPage
      form={form}
      title={preset ? t('presets.edit') : t('presets.new')}
      onSave={savePreset}
      onDelete={preset && remove}>
      <Panel>
        <KindField form={form} />
        <TextField
          form={form}
          name="description"
          label={t('fields.description')}
          autoFocus={!preset}
          required
        />
        <Columns widths={QUANTITY_AND_PRICE}>
          <QuantityField
            form={form}
            name="defaultQty"
            label={t('fields.defaultQty')}
          />
          <MoneyField
            form={form}
            name="unitPriceMinor"
            label={t('fields.unitPrice')}
            currencyCode={currencyCode}
            required
          />
        </Columns>
      </Panel>
    </FormPage>
  );
};

export default PresetFormScreen;
