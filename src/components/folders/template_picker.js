import {observer} from 'mobx-react';
import {useAsync} from '../hooks/use_async';
import Chip, {ChipScroller} from '../parts/chip';
import {SectionLabel} from '../parts/group';

export default observer(function TemplatePicker({draft}) {
  useAsync(draft.loadTemplates);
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
