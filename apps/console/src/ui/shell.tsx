import { useLocale, useTexts } from '@city/client';
import { keysOf, type Localised, type StaffRole } from '@city/domain';
import { Burger, Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { Languages, LogOut, type LucideIcon } from 'lucide-react';
import { useState, type ComponentType } from 'react';
import { Navigate, NavLink, Route, Routes } from 'react-router';
import { useLanguageSwitch } from './appearance.tsx';
import { commonTexts } from './common-texts.ts';
import { CrashBoundary } from './crash-boundary.tsx';
import { DeadLink } from './dead-link.tsx';
import { Notice } from './messages.tsx';
import classes from './shell.module.css';

/** An entry of the menu. Its page also answers at `<path>/:id`. */
export interface Section {
  path: string;
  /** Any one of them is enough. Without them, it is for all staff. */
  roles?: StaffRole[];
  group?: keyof typeof commonTexts.en.groups;
  /** Someone who has only its role starts here, and not on the Overview. */
  isHomeOfRole?: true;
  name: Localised;
  icon: LucideIcon;
  Page: ComponentType;
  /** How much waits there, as a `MenuCount`. */
  Count?: ComponentType;
  /** Fetches what the page would wait long for, as soon as it is in the menu. */
  prefetch?: () => unknown;
  /** Starts the page's first reads as its entry is pressed. None may be audited. */
  readAhead?: () => void;
}

export function MenuCount({ count }: { count: string }) {
  return (
    <Text span inherit ms="auto">
      {count}
    </Text>
  );
}

function homeAmong(sections: Section[]) {
  const hasOneRole = new Set(sections.flatMap(({ roles = [] }) => roles)).size === 1;
  return (
    sections.find(({ isHomeOfRole }) => hasOneRole && isHomeOfRole) ??
    sections.find(({ group }) => !group)
  );
}

interface Props {
  sections: Section[];
  staffName: string;
  signOutProblem: string | false;
  onSignOut: () => unknown;
}

export function Shell({ sections, staffName, signOutProblem, onSignOut }: Props) {
  const t = useTexts(commonTexts);
  const locale = useLocale();
  const language = useLanguageSwitch();
  const [isOpen, setIsOpen] = useState(false);
  const home = homeAmong(sections);
  const groups = keysOf(t.groups).filter((name) => sections.some(({ group }) => group === name));

  const entriesOf = (group: Section['group']) =>
    sections
      .filter((section) => section.group === group)
      .map(({ path, name, icon: Icon, Count, readAhead }) => (
        <NavLink
          key={path}
          to={path}
          className={classes.entry}
          onPointerDown={readAhead}
          onClick={() => setIsOpen(false)}
        >
          <Icon size="1.25rem" />
          {name[locale]}
          {Count && <Count />}
        </NavLink>
      ));
  return (
    <div className={classes.shell}>
      <nav className={classes.menu} aria-label={t.sections} data-open={isOpen}>
        <Group gap="xs" px="sm" className={classes.heading}>
          <Burger
            hiddenFrom="md"
            size="sm"
            color="var(--onHero)"
            aria-label={t.sections}
            aria-expanded={isOpen}
            opened={isOpen}
            onClick={() => setIsOpen(!isOpen)}
          />
          <Text fz="lg" fw={600}>
            {t.consoleName}
          </Text>
        </Group>
        {entriesOf(undefined)}
        {groups.map((group) => (
          <Stack key={group} gap={0} role="group" aria-label={t.groups[group]}>
            <Text fz="xs" c="var(--onHeroMuted)" px="sm" pt={6} aria-hidden>
              {t.groups[group]}
            </Text>
            {entriesOf(group)}
          </Stack>
        ))}
        <Text c="var(--onHeroMuted)" px="sm" pt="lg" mt="auto">
          {staffName}
        </Text>
        <UnstyledButton {...language} className={classes.entry}>
          <Languages size="1.25rem" />
          {language.children}
        </UnstyledButton>
        {signOutProblem && <Notice tone="bad">{signOutProblem}</Notice>}
        <UnstyledButton className={classes.entry} onClick={() => void onSignOut()}>
          <LogOut size="1.25rem" />
          {t.signOut}
        </UnstyledButton>
      </nav>
      {/* So that a keyboard can scroll a page that has nothing to press. */}
      <main tabIndex={0}>
        <Routes>
          {sections.map(({ path, Page }) => (
            <Route
              key={path}
              path={`${path}/:id?`}
              element={
                <CrashBoundary key={path} restartAt={path}>
                  <Page />
                </CrashBoundary>
              }
            />
          ))}
          <Route path="/" element={home && <Navigate to={home.path} replace />} />
          <Route path="*" element={<DeadLink title={t.noPage} hint={t.noPageHint} backTo="/" />} />
        </Routes>
      </main>
    </div>
  );
}
