import { useTranslation } from 'react-i18next';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Section } from '../../common/Section';

export function RecipeExamples({ onSelect }) {
  const { t } = useTranslation();
  const examples = [
    'XF-2:7 + XF-23:2 + XF-66:1',
    'C1 85% + C13 10% + C5 5%',
    t('kitRecipe.namedExample'),
  ];

  return (
    <Section title={t('kitRecipe.examples')}>
      <Card>
        {examples.map(example => (
          <ListRow
            key={example}
            label={example}
            onPress={() => onSelect(example)}
          />
        ))}
      </Card>
    </Section>
  );
}
