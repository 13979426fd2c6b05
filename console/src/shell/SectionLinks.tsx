import { ChevronDown, ChevronRight } from 'lucide-react';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useLocation } from 'react-router';

import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';

import { getSectionConditions, SECTION_GROUPS, SECTION_ICONS } from './sections';

/** The first section of each group, and the others of the group that has the open page. */
export function SectionLinks({ onNavigate }: { onNavigate(): void }) {
  const { t } = useTranslation();
  const [, currentSection] = useLocation().pathname.split('/');
  const isDisplayed = useDisplayFilter();
  return SECTION_GROUPS.map((group) => {
    const [mainName, ...otherNames] = group.filter((name) => isDisplayed(getSectionConditions(name)));
    const isExpanded = group.some((name) => name === currentSection);
    const ChevronIcon = isExpanded ? ChevronDown : ChevronRight;
    return (
      mainName && (
        <div key={mainName}>
          <NavLink to={`/${mainName}`} className="nav-link" onClick={onNavigate}>
            {createElement(SECTION_ICONS[mainName], { size: 20 })}
            {t(`console.sections.${mainName}`)}
            {otherNames.length > 0 && <ChevronIcon size={16} style={{ marginLeft: 'auto' }} />}
          </NavLink>
          {isExpanded &&
            otherNames.map((name) => (
              <NavLink key={name} to={`/${name}`} className="nav-link" data-nested onClick={onNavigate}>
                {t(`console.sections.${name}`)}
              </NavLink>
            ))}
        </div>
      )
    );
  });
}
