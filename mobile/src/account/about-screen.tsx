import { joinDetails } from '@godwit/core/format';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Logo } from '@/components/logo';
import { showSheet } from '@/components/sheet';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';

import { type Credit, DATA_CREDITS, SOFTWARE_CREDITS } from './credits';
import { SettingsPage } from './settings-page';

function LinkButton({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Button
      compact
      kind="outlined"
      icon="external-link"
      label={label}
      onPress={() => attempt(() => Linking.openURL(url))}
    />
  );
}

function creditRow({ name, gives, url, licence }: Credit): ReactNode {
  const heading = { title: name, detail: joinDetails(gives, licence.name) };
  const content = (
    <>
      <Row gap={8} wrap>
        <LinkButton label="Open website" url={url} />
        {licence.url !== undefined && <LinkButton label="Read licence" url={licence.url} />}
      </Row>
      {licence.notice !== undefined && (
        <Text selectable size="detail" colour="secondary">
          {licence.notice}
        </Text>
      )}
    </>
  );
  return <ListRow key={name} {...heading} onPress={() => showSheet({ ...heading, content, closeLabel: 'Close' })} />;
}

export function AboutScreen(): ReactNode {
  return (
    <SettingsPage path="/about">
      <Column gap={12}>
        <Row gap={16}>
          <Logo size={56} />
          <Column grow>
            <Text size="title">Godwit</Text>
            <Text size="label" colour="secondary">
              Version {Constants.expoConfig?.version}
            </Text>
          </Column>
        </Row>
        <Text colour="secondary">Named for the bird that makes the longest non-stop flight.</Text>
      </Column>
      <RowGroup label="Your documents">
        <ListRow
          icon="lock"
          title="Encrypted here and on the server"
          detail="That covers files, reference numbers and notes, and only your account can fetch them. It isn’t end-to-end encryption: if you lose your phone, an emailed code brings them back."
        />
      </RowGroup>
      <Column gap={8}>
        <RowGroup label="Data">{DATA_CREDITS.map(creditRow)}</RowGroup>
        <Text size="detail" colour="secondary">
          The data has been modified. Godwit’s airport and airline lists are offered under the ODbL.
        </Text>
      </Column>
      <RowGroup label="Also in Godwit">{SOFTWARE_CREDITS.map(creditRow)}</RowGroup>
    </SettingsPage>
  );
}
