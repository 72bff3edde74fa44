import { Box, Group, Paper, Stack, Text, Title, type PaperProps } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import classes from './layout.module.css';

interface PageProps {
  title: string;
  hint: string;
  actions?: ReactNode;
}

export function Page({ title, hint, actions, children }: PropsWithChildren<PageProps>) {
  useDocumentTitle(title);
  return (
    <Stack p="lg" mih="100%">
      <Group justify="space-between">
        <Box flex="1 1 20rem">
          <Title>{title}</Title>
          <Text c="dimmed">{hint}</Text>
        </Box>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}

export function Panel({
  title,
  children,
  ...paper
}: PropsWithChildren<PaperProps & { title?: string }>) {
  return (
    <Paper component="section" aria-label={title} radius="lg" p="md" {...paper}>
      {title && (
        <Title order={2} mb="sm">
          {title}
        </Title>
      )}
      {children}
    </Paper>
  );
}

export function Facts({ children }: PropsWithChildren) {
  return <dl className={classes.facts}>{children}</dl>;
}

export function Fact({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <div className={classes.fact}>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}

export function Empty({
  icon: Icon,
  title,
  hint,
  action,
}: {
  icon: LucideIcon;
  title: string;
  hint?: string;
  action?: ReactNode;
}) {
  return (
    <Stack align="center" gap={4} px="md" py={48} ta="center">
      <Icon size="2.25rem" color="var(--muted)" />
      <Text fw={600} mt="xs">
        {title}
      </Text>
      {hint && <Text c="dimmed">{hint}</Text>}
      {action && <Group mt="sm">{action}</Group>}
    </Stack>
  );
}
