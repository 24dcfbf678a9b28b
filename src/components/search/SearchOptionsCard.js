import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectOwnedPaintIds } from '../../redux/ownedPaintsSlice';
import {
  changeSearchOptions,
  selectSearchOptions,
} from '../../redux/searchOptionsSlice';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { MakersRow } from './MakersRow';
import { PaintCountRow } from './PaintCountRow';
import { PaintTypesRow } from './PaintTypesRow';

export function SearchOptionsCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const options = useSelector(selectSearchOptions);
  const ownedPaintCount = useSelector(selectOwnedPaintIds).size;
  const changeOptions = changes => dispatch(changeSearchOptions(changes));

  return (
    <Card>
      <PaintCountRow
        onChange={maxPaintCount => changeOptions({ maxPaintCount })}
      />
      <SwitchRow
        label={t('search.ownedOnly')}
        description={t('search.ownedCount', { count: ownedPaintCount })}
        isOn={options.isOwnedOnly}
        onChange={isOwnedOnly => changeOptions({ isOwnedOnly })}
      />
      <PaintTypesRow
        paintTypes={options.paintTypes}
        onChange={paintTypes => changeOptions({ paintTypes })}
      />
      <MakersRow
        makers={options.makers}
        onChange={makers => changeOptions({ makers })}
      />
    </Card>
  );
}
