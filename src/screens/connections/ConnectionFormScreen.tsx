// Adds, edits or duplicates a connection.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useEffect,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormTextField } from '../../components/fields/FormTextField';
import { SelectField } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import {
  connectionSchema,
  type Connection,
  type ConnectionInput,
  type Protocol,
} from '../../domain/connection';
import { createUniqueName } from '../../domain/createUniqueName';
import { upsertConnection } from '../../domain/documentEdits';
import { isProProtocol } from '../../domain/tierLimits';
import { useAppServices } from '../../hooks/useAppServices';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditProject } from '../../hooks/useEditProject';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import { useSetting } from '../../hooks/useSetting';
import { useTier, useTierGuard } from '../../hooks/useTierGuard';
import type { ScreenProps } from '../../navigation/routes';
import { addConnectionCopy } from '../../services/tags/duplicateTags';
import { useAcceptanceGuard } from '../project-files/useAcceptanceGuard';
import {
  attachTags,
  changeDraftProtocol,
  createConnectionDraft,
  isSameDevice,
} from './connectionDrafts';
import { EthernetIpFields } from './EthernetIpFields';
import { ModbusFields } from './ModbusFields';
import { OpcUaFields } from './opcua/OpcUaFields';
import { useOpcUaLogin } from './opcua/useOpcUaLogin';
import { S7Fields } from './S7Fields';
import { TestResultNotice } from './TestResultNotice';
import { useConnectionTest } from './useConnectionTest';

/** In the order of the protocol list. */
const PROTOCOL_FIELDS: Record<Protocol, ComponentType<ComponentProps<typeof OpcUaFields>> | null> =
  {
    ModbusTcp: ModbusFields,
    S7: S7Fields,
    Logix: EthernetIpFields,
    Pccc: EthernetIpFields,
    OpcUa: OpcUaFields,
    Simulated: null,
  };

export function ConnectionFormScreen({
  route,
  navigation,
}: ScreenProps<'ConnectionForm'>): ReactElement {
  const { projectId, connectionId, isCopy = false } = route.params;
  const { t } = useTranslation();
  const { createId, feedback } = useAppServices();
  const connections = useProjectDocument(projectId)?.connections ?? [];
  const source = connections.find(({ id }) => id === connectionId);
  const pollMs = useSetting('defaultPollMs');
  const editProject = useEditProject(projectId);
  const requestAccess = useTierGuard();
  const requireAcceptance = useAcceptanceGuard(projectId);
  const isFree = useTier() === 'Free';
  const { result: testResult, run: runTest, reset: resetTest } = useConnectionTest(projectId);

  // The tags stay out of the form, which would copy and validate all of them on every keystroke.
  const [defaultValues] = useState((): Connection => {
    if (source && !isCopy) return { ...source, tags: [] };
    const usedNames = connections.map((connection) => connection.name);
    const name = createUniqueName(source?.name ?? t('connections.defaultName'), usedNames);
    if (source) return { ...source, id: createId(), name, tags: [] };
    return createConnectionDraft('ModbusTcp', { id: createId(), name, host: '', pollMs });
  });
  const form = useForm<ConnectionInput, unknown, Connection>({
    resolver: zodResolver(connectionSchema),
    defaultValues,
  });
  const protocol = useWatch({ control: form.control, name: 'protocol' });
  const login = useOpcUaLogin();
  const allowLeaving = useDiscardGuard(form.formState.isDirty || login.isDirty);
  const ProtocolFields = PROTOCOL_FIELDS[protocol];

  // A result would be about settings that are no longer on the screen.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: resetTest }),
    [form, resetTest],
  );
  useEffect(resetTest, [login.draft, resetTest]);

  function changeProtocol(newProtocol: Protocol): void {
    if (newProtocol === protocol) return;
    const draft = changeDraftProtocol(newProtocol, form.getValues() as Connection, defaultValues);
    form.reset(draft, { keepDefaultValues: true });
  }

  async function save(values: Connection): Promise<void> {
    if (isCopy && !requireAcceptance()) return;
    const previousProtocol = isCopy ? undefined : source?.protocol;
    if (!(await requestAccess({ kind: 'saveConnection', protocol, previousProtocol }))) return;
    const sameDeviceConnection = isCopy && connections.find((other) => isSameDevice(other, values));
    if (sameDeviceConnection) {
      const title = t('connections.sameDeviceTitle', { name: sameDeviceConnection.name });
      const text = t('connections.sameDeviceText');
      if (!(await feedback.confirm({ title, text, confirmLabel: t('actions.save') }))) return;
    }
    const connection = attachTags(values, source);
    await login.save(projectId, connection);
    const isSaved = editProject((document) =>
      source && isCopy
        ? addConnectionCopy(document, source, connection, createId)
        : upsertConnection(document, connection),
    );
    if (!isSaved) return;
    allowLeaving();
    navigation.goBack();
  }

  const protocolOptions = (Object.keys(PROTOCOL_FIELDS) as Protocol[]).map((value) => ({
    value,
    label: t(`connections.protocols.${value}.name`),
    description: t(`connections.protocols.${value}.help`),
    badge: isFree && isProProtocol(value) ? t('billing.tiers.Pro') : undefined,
  }));

  const footer = (
    <>
      {testResult && testResult !== 'running' && <TestResultNotice report={testResult} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="network-check"
          label={t('connections.test')}
          isBusy={testResult === 'running'}
          onPress={form.handleSubmit((values) => void runTest(attachTags(values, source)))}
        />
        <Button
          label={t('actions.save')}
          onPress={form.handleSubmit((values) => save(values).catch(feedback.showError))}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      topBar={
        <TopBar
          title={source && !isCopy ? source.name : t('connections.newTitle')}
          subtitle={t(`connections.protocols.${protocol}.name`)}
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollBody footer={footer}>
          {source && isCopy && (
            <Notice
              icon="content-copy"
              text={t('connections.duplicateNote', { count: source.tags.length })}
            />
          )}
          <FormTextField name="name" label={t('app.nameLabel')} selectTextOnFocus />
          <SelectField
            label={t('connections.protocol')}
            options={protocolOptions}
            value={protocol}
            onChange={changeProtocol}
          />
          {source && source.protocol !== protocol && source.tags.length > 0 && (
            <Notice tone="warning" icon="warning" text={t('connections.protocolChangeNote')} />
          )}
          {ProtocolFields && <ProtocolFields key={protocol} login={login} />}
          <FormNumberField
            isNaturalNumber
            name="pollMs"
            label={t('connections.pollInterval')}
            help={t('connections.pollIntervalHelp')}
            suffix="ms"
          />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
