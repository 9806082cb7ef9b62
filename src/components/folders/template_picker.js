import {observer} from 'mobx-react';
import {useAnswer} from '../hooks/use_answer';
import Chip, {ChipScroller} from '../parts/chip';
import {SectionLabel} from '../parts/group';

export default observer(function TemplatePicker({draft}) {
  useAnswer(draft.loadTemplates);
  return (
    <>
      <SectionLabel
        title={draft.folder_id ? 'Add fields from a template' : 'Template'}
      />
      <ChipScroller>
        {draft.templates.map(template => (
          <Chip
            key={template.id}
            role="radio"
            title={template.name}
            selected={template.id === draft.template?.id}
            onPress={() => draft.applyTemplate(template)}
            removeLabel={`Delete the template ${template.name}`}
            onRemove={
              template.built_in
                ? undefined
                : () => draft.removeTemplate(template)
            }
          />
        ))}
      </ChipScroller>
    </>
  );
});
