from apiflask import APIBlueprint

from changeover.scores.operator_api import routes as operator_routes

blueprint = APIBlueprint("scores", __name__)
blueprint.register_blueprint(operator_routes.blueprint)
