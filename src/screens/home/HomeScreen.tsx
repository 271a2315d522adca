import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import type { ErrorDetail } from '../../analysis/report'
import { parseInput } from '../../analysis/url'
import { OfflineBanner } from '../../components/OfflineBanner'
import { RunProgress } from '../../components/RunProgress'
import { RunRow } from '../../components/RunRow'
import { Button, Field, Group, Headline, NavySurface, Page, Type } from '../../components/ui'
import { useRunner } from '../../hooks/useRunner'
import { useHistoryStore } from '../../stores/historyStore'
import { RADIUS, SPACE } from '../../theme'

const RECENT_RUNS = 5

function UrlCard(): ReactElement {
  const { t } = useTranslation()
  const { running, canRun, run } = useRunner()
  const [input, setInput] = useState('')
  const [problem, setProblem] = useState<ErrorDetail | null>(null)

  const submit = (): void => {
    const parsed = parseInput(input)
    if ('problem' in parsed) return setProblem(parsed.problem)
    Keyboard.dismiss()
    run(input, 'user')
  }

  return (
    <NavySurface style={styles.card}>
      {running ? (
        <RunProgress />
      ) : (
        <>
          <Field
            label={t('home.url')}
            icon="globe-outline"
            placeholder="example.org"
            inputMode="url"
            enterKeyHint="go"
            clearButtonMode="while-editing"
            value={input}
            error={problem && t(`errorDetails.${problem}`)}
            onChangeText={(text) => {
              setInput(text)
              setProblem(null)
            }}
            onSubmitEditing={submit}
          />
          <Button label={t('home.analyze')} disabled={!canRun} onPress={submit} />
        </>
      )}
    </NavySurface>
  )
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation()
  const recent = useHistoryStore((state) => state.runs).slice(0, RECENT_RUNS)
  return (
    <Page>
      <Headline caption={t('home.caption')} title={t('home.title')} text={t('home.text')} />
      <OfflineBanner />
      <UrlCard />
      <Group title={t('home.recent')}>
        {recent.length === 0 ? (
          <Type variant="small" color="secondary">
            {t('home.noRecent')}
          </Type>
        ) : (
          <View>
            {recent.map((run) => (
              <RunRow key={run.id} run={run} named />
            ))}
          </View>
        )}
      </Group>
    </Page>
  )
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg, padding: SPACE.screen, borderRadius: RADIUS.card } })
