import { useTranslation } from 'react-i18next';

import { removeById, updateById } from '@/domain/board/lookup';
import { createUniqueName } from '@/domain/board/text';
import type { UnitProfile, UnitTemplate } from '@/domain/board/types';
import { toUnitProfile } from '@/domain/board/unitEdits';
import { createStarterRoster } from '@/domain/content/starterRoster';
import { useServices } from '@/services/ServicesContext';
import type { LoadStatus } from '@/store/loadStatus';
import { useRosterStore } from '@/store/useRosterStore';

interface Roster {
  /** The roster may be changed only while this is `ready`. */
  status: LoadStatus;
  /** Empty unless `status` is `ready`. */
  templates: UnitTemplate[];
  addTemplate: (profile: UnitProfile) => void;
  updateTemplate: (templateId: string, profile: UnitProfile) => void;
  deleteTemplate: (templateId: string) => void;
}

/** Returns the saved templates, or the starter roster in the current language until the first change. */
export function useRoster(): Roster {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { status, savedTemplates, saveTemplates } = useRosterStore((state) => state);
  const templates =
    status === 'ready' ? (savedTemplates ?? createStarterRoster((term) => t(`starterTerms.${term}`))) : [];

  function addTemplate(profile: UnitProfile): void {
    const existingNames = templates.map((template) => template.name);
    const name = createUniqueName(profile.name, existingNames);
    saveTemplates([...templates, { id: createId(), ...toUnitProfile(profile), name }]);
  }

  return {
    status,
    templates,
    addTemplate,
    updateTemplate: (templateId, profile) =>
      saveTemplates(updateById<UnitTemplate>(templates, templateId, toUnitProfile(profile))),
    deleteTemplate: (templateId) => saveTemplates(removeById(templates, templateId)),
  };
}
