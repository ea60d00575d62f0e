import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { financePlan, insurancePremium, TERM_MONTHS } from '../../../../domain/loan';
import { loanSchema } from '../../../../domain/schemas/selling';
import { Card, Fact } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { NumberField } from '../../components/form/TextFields';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout, space } from '../../constants/theme';
import { insuranceRates } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { Total } from './Total';

const USUAL_TERMS = [12, 24, 36, 48, 60];

function Premiums({ price }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency } = useProfile().settings;
  const query = insuranceRates.useList();
  const lines = (rates) =>
    rates.length === 0 ? (
      <Text>{t('calculator.noRates')}</Text>
    ) : (
      rates.map(({ id, name, percent }) => (
        <Fact
          key={id}
          label={joinParts(name, t('calculator.percent', { percent }))}
          value={price === undefined ? t('calculator.noFigure') : money(insurancePremium(price, percent, currency))}
        />
      ))
    );
  return (
    <Card title={t('calculator.insurance')}>
      <Loaded query={query} worksOffline>
        {lines}
      </Loaded>
    </Card>
  );
}

export function CalculatorScreen({ route }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency } = useProfile().settings;
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(loanSchema),
    defaultValues: {
      price: Number(route.params?.price) || null,
      downPaymentPercent: 0,
      annualPercent: null,
      months: 36,
    },
  });
  const values = form.watch();
  const loan = loanSchema.safeParse(values).data;
  const plan = loan && financePlan(loan, currency);
  const result = (
    <Total
      label={t('calculator.monthlyPayment')}
      value={plan ? money(plan.monthlyPayment) : t('calculator.noFigure')}
      detail={
        plan
          ? t('calculator.plan', {
              down: money(plan.downPayment),
              principal: money(plan.principal),
              months: loan.months,
            })
          : t('calculator.incomplete')
      }
    />
  );

  return (
    <Screen title={t('screens.Calculator')} footer={result} scroll narrow>
      <Card title={t('calculator.finance')}>
        <NumberField form={form} name="price" label={t('calculator.price')} />
        <View style={styles.pair}>
          <View style={layout.grow}>
            <NumberField form={form} name="downPaymentPercent" label={t('calculator.downPayment')} decimals={4} />
          </View>
          <View style={layout.grow}>
            <NumberField form={form} name="annualPercent" label={t('calculator.annualRate')} decimals={4} />
          </View>
        </View>
        <NumberField
          form={form}
          name="months"
          label={t('calculator.term')}
          hint={t('calculator.termHint', TERM_MONTHS)}
        />
        <Chips
          label={t('calculator.usualTerms')}
          options={USUAL_TERMS.map((months) => ({ value: months, label: String(months) }))}
          value={values.months}
          onChange={(months) => form.setValue('months', months, { shouldValidate: true })}
        />
        <Fact label={t('calculator.interest')} value={plan && money(plan.interest)} />
      </Card>
      <Premiums price={loanSchema.shape.price.safeParse(values.price).data} />
    </Screen>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.md } });
