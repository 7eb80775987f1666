import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InputField } from '../../components/InputField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useClock } from '../../store/ClockContext';
import { getTimeZoneCity, searchTimeZones } from './timeZones.rules';

interface TimeZoneSheetProps {
  isVisible: boolean;
  value: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

function TimeZoneSearch({ value, onSelect, onClose }: TimeZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const { deviceTimeZone } = useClock();
  const [searchText, setSearchText] = useState('');
  const timeZones = searchTimeZones(searchText, [deviceTimeZone, value]);
  return (
    <>
      <InputField
        label={t('terms.timeZone.search')}
        placeholder={t('terms.timeZone.searchPlaceholder')}
        icon={Search}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
      />
      {timeZones.length === 0 && (
        <Typography color="textSecondary">{t('terms.timeZone.noResults')}</Typography>
      )}
      <ListGroup>
        {timeZones.map((timeZone) => (
          <ListRow
            key={timeZone}
            title={getTimeZoneCity(timeZone)}
            subtitle={
              timeZone === deviceTimeZone ? t('terms.timeZone.device') : timeZone.split('/')[0]
            }
            isSingleChoice
            isChecked={timeZone === value}
            onPress={() => {
              onClose();
              onSelect(timeZone);
            }}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function TimeZoneSheet(props: TimeZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={props.isVisible} title={t('terms.timeZone.label')} onClose={props.onClose}>
      <TimeZoneSearch {...props} />
    </Sheet>
  );
}
