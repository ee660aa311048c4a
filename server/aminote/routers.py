from aminote import health
from aminote.account.router import router as account_router
from aminote.auth.router import router as auth_router
from aminote.care_team.router import router as care_team_router
from aminote.care_team.transfer_router import router as transfer_router
from aminote.diagnoses.router import router as diagnoses_router
from aminote.drugs.router import router as drugs_router
from aminote.places.router import router as places_router
from aminote.products.router import router as products_router
from aminote.profiles.router import router as profiles_router
from aminote.recipes.router import router as recipes_router
from aminote.research.router import router as research_router
from aminote.restore.router import router as restore_router
from aminote.sync.router import router as sync_router

ROUTERS = [
    health.router,
    auth_router,
    account_router,
    sync_router,
    profiles_router,
    care_team_router,
    transfer_router,
    restore_router,
    drugs_router,
    diagnoses_router,
    places_router,
    products_router,
    recipes_router,
    research_router,
]
