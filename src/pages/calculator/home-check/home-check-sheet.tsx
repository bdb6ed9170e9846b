import { type ReactNode, useState } from 'react';

import {
  HOME_KINDS,
  type HomeFacts,
  isPurchaseRight,
  judgeHome,
  parseArea,
  parsePrice,
  RIGHTS_COUNT_FROM,
} from '@/features/home-check';
import { useMessages } from '@/shared/i18n';
import {
  Button,
  Card,
  ChoiceField,
  goBack,
  HiddenWithKeyboard,
  Prose,
  Sheet,
  Text,
  YesNoField,
} from '@/shared/ui';

import { useCalculation } from '../calculator-context';
import { QuantityField } from './quantity-field';
import { VerdictCard, VerdictLine } from './verdict-card';

/** All state is local: the sheet stores nothing. */
export function HomeCheckSheet(): ReactNode {
  const { common, homeCheck, formats } = useMessages();
  const referenceDate = useCalculation((state) => state.referenceDate);
  const [kind, setKind] = useState<HomeFacts['kind']>(null);
  const [isRecentRight, setIsRecentRight] = useState<boolean | null>(null);
  const [isOnlyHome, setIsOnlyHome] = useState<boolean | null>(null);
  const [isCapitalArea, setIsCapitalArea] = useState<boolean | null>(null);
  const [areaText, setAreaText] = useState('');
  const [priceText, setPriceText] = useState('');

  const area = parseArea(areaText);
  const price = parsePrice(priceText);
  const verdict = judgeHome(
    { kind, isRecentRight, isOnlyHome, isCapitalArea, area: area.value, price: price.value },
    referenceDate,
  );
  const canCount = isPurchaseRight(kind) ? isRecentRight === true : kind !== null && kind !== 'officetel';

  return (
    <Sheet
      title={homeCheck.title}
      isFullHeight
      footer={
        <>
          <VerdictLine verdict={verdict} />
          <HiddenWithKeyboard>
            <Button label={common.done} onPress={goBack} />
          </HiddenWithKeyboard>
        </>
      }
    >
      <Text variant="hint" color="textMuted">
        {homeCheck.intro}
      </Text>
      <Card>
        <ChoiceField
          label={homeCheck.kindLabel}
          options={HOME_KINDS.map((value) => ({ value, ...homeCheck.kinds[value] }))}
          value={kind}
          onChange={setKind}
        />
        {isPurchaseRight(kind) && (
          <YesNoField
            testID="isRecentRight"
            label={homeCheck.askRecentRight(RIGHTS_COUNT_FROM)}
            hint={homeCheck.recentRightHint}
            value={isRecentRight}
            onChange={setIsRecentRight}
          />
        )}
        {canCount && (
          <YesNoField
            testID="isOnlyHome"
            label={homeCheck.onlyHomeQuestion}
            hint={homeCheck.onlyHomeHint}
            value={isOnlyHome}
            onChange={setIsOnlyHome}
          />
        )}
        {canCount && isOnlyHome === true && (
          <>
            <YesNoField
              testID="isCapitalArea"
              label={homeCheck.capitalAreaQuestion}
              value={isCapitalArea}
              onChange={setIsCapitalArea}
            />
            <QuantityField
              testID="area"
              label={homeCheck.areaLabel}
              hint={homeCheck.areaHint}
              value={areaText}
              onChangeText={setAreaText}
              input={area}
              formatQuantity={(squareMetres) => `${squareMetres}㎡`}
            />
            <QuantityField
              testID="price"
              label={homeCheck.priceLabel}
              hint={homeCheck.priceHint}
              value={priceText}
              onChangeText={setPriceText}
              input={price}
              formatQuantity={formats.formatWon}
            />
          </>
        )}
      </Card>
      {verdict.status !== 'incomplete' && <VerdictCard verdict={verdict} />}
      <Card>
        <Prose markdown={homeCheck.exceptionsMarkdown} />
      </Card>
    </Sheet>
  );
}
