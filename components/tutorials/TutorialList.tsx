import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { Fragment, type ReactNode } from 'react'

import { SyncBanner } from '@/components/sync/SyncBanner'
import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Skeleton } from '@/components/ui/Skeleton'
import type { Tutorial } from '@/domain/types'
import { refreshAll } from '@/store/sync/runner'
import { tutorialsQuery } from '@/store/tutorials'
import { ConnectionError } from '@/utils/errors'
import { formatCount } from '@/utils/formatText'

import { TutorialHero } from './TutorialHero'
import { TutorialThumbnail } from './TutorialThumbnail'

function groupByTopic(tutorials: Tutorial[]): [topic: string, tutorials: Tutorial[]][] {
  const topics = new Set(tutorials.map((tutorial) => tutorial.topic))
  return [...topics].map((topic) => [topic, tutorials.filter((item) => item.topic === topic)])
}

export function TutorialList(): ReactNode {
  const navigation = useNavigation()
  const { data: tutorials = [], error } = useQuery(tutorialsQuery)
  const [firstTutorial] = tutorials

  function openPlayer(tutorial: Tutorial): void {
    navigation.navigate('TutorialPlayer', { tutorialId: tutorial.id })
  }

  if (!firstTutorial && error instanceof ConnectionError) {
    return (
      <EmptyState
        title="Videos need a connection"
        message="The tutorials will show here when you have a signal."
      >
        <Button label="Retry" onPress={refreshAll} />
      </EmptyState>
    )
  }

  if (!firstTutorial) {
    return error ? <ErrorNotice error={error} onRetry={refreshAll} /> : <Skeleton cardCount={3} />
  }

  return (
    <>
      <SyncBanner />
      <TutorialHero tutorials={tutorials} onStart={() => openPlayer(firstTutorial)} />
      {groupByTopic(tutorials).map(([topic, topicTutorials]) => (
        <Fragment key={topic}>
          <SectionHeader
            title={topic}
            trailing={
              <AppText variant="caption">{formatCount(topicTutorials.length, 'video')}</AppText>
            }
          />
          <ListCard>
            {topicTutorials.map((tutorial) => (
              <ListRow
                key={tutorial.id}
                title={tutorial.title}
                subtitle={formatCount(tutorial.durationSec, 'second')}
                leading={<TutorialThumbnail tutorial={tutorial} />}
                trailing={null}
                onPress={() => openPlayer(tutorial)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  )
}
